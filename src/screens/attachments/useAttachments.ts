import { useMemo } from 'react';

import { listReminderAttachments, type Attachment } from '../../domain/attachment';
import { useAppState } from '../../hooks/useAppState';

export function useAttachments(reminderId?: string): Attachment[] {
  const attachments = useAppState((state) => state.attachments);
  return useMemo(() => listReminderAttachments(attachments.values(), reminderId), [attachments, reminderId]);
}
