import { composeAsync, isAvailableAsync, MailComposerStatus } from 'expo-mail-composer';

import type { MailComposer } from './mailComposer';

export function createDeviceMailComposer(): MailComposer {
  return {
    canComposeMail: isAvailableAsync,
    async composeMail({ recipient, subject, body }) {
      const { status } = await composeAsync({ recipients: recipient ? [recipient] : [], subject, body, isHtml: false });
      return status === MailComposerStatus.CANCELLED ? 'cancelled' : 'closed';
    },
  };
}
