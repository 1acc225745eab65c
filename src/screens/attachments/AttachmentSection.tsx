import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AttachmentRow } from './AttachmentRow';
import { AttachRow } from './AttachRow';
import { useAttachments } from './useAttachments';
import { changeAttachments } from '../../commands/attachments/changeAttachments';
import type { NewAttachment } from '../../commands/attachments/pickAttachment';
import { Section } from '../../components/Section';
import { useAppState } from '../../hooks/useAppState';
import { useCommand } from '../../hooks/useCommand';
import { useLocalizer } from '../../hooks/useLocalizer';
import { usePlusGate } from '../../hooks/usePlusGate';

/** The attachments of a detail screen. Without Plus it appears only when there are some. */
export function AttachmentSection({ reminderId }: { reminderId: string }): ReactElement | null {
  const navigation = useNavigation();
  const { t } = useLocalizer();
  const { runUndoable } = useCommand();
  const { access } = usePlusGate('attachments');
  const attachments = useAttachments(reminderId);
  const isTrashed = useAppState((state) => state.reminders.get(reminderId)?.state === 'trashed');
  if (attachments.length === 0 && (access !== 'available' || isTrashed)) return null;

  function addAttachment(attachment: NewAttachment): void {
    void runUndoable(
      (context) => changeAttachments(context, reminderId, { added: [attachment], removedIds: [] }),
      () => t('attachments.added'),
    );
  }

  return (
    <Section title={t('attachments.title')}>
      {attachments.map((attachment) => (
        <AttachmentRow
          key={attachment.id}
          attachment={attachment}
          onOpen={() => navigation.navigate('AttachmentViewer', { attachmentId: attachment.id })}
        />
      ))}
      {!isTrashed && <AttachRow onPick={addAttachment} />}
    </Section>
  );
}
