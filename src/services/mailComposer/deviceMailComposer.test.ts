import { composeAsync, MailComposerStatus } from 'expo-mail-composer';

import { createDeviceMailComposer } from './deviceMailComposer';

jest.mock('expo-mail-composer', () => ({ ...jest.requireActual('expo-mail-composer'), composeAsync: jest.fn() }));

const DRAFT = { recipient: '', subject: 'Notice', body: '<b>text</b>' };

test('the body is plain text and an empty address is no recipient', async () => {
  jest.mocked(composeAsync).mockResolvedValue({ status: MailComposerStatus.SENT });

  await createDeviceMailComposer().composeMail(DRAFT);

  expect(composeAsync).toHaveBeenCalledWith({ recipients: [], subject: 'Notice', body: '<b>text</b>', isHtml: false });
});

test('a discarded draft is reported as cancelled', async () => {
  jest.mocked(composeAsync).mockResolvedValue({ status: MailComposerStatus.CANCELLED });

  expect(await createDeviceMailComposer().composeMail(DRAFT)).toBe('cancelled');
});
