import { buildSpokenDraft, type CreateAction } from '../../domain/createAction';
import { buildReminder } from '../../domain/reminder';
import { getLocalizer } from '../../i18n/localizer';
import type { Services } from '../../services/services';
import type { Transaction } from '../transaction';

/**
 * Saves a spoken reminder in the default list. The assistant checked Plus and has told the user that it was added,
 * so nothing refuses it here. A text that cannot be decrypted leaves a reminder that says so.
 */
export async function applyCreateAction(
  { widgetHost }: Services,
  { state, createId, now, saveRecord }: Transaction,
  { encryptedText, language, tappedOn }: CreateAction,
): Promise<void> {
  const spokenText = await widgetHost.decryptSpokenText(encryptedText);
  const text = spokenText?.trim() || getLocalizer(state).t('widgets.assistant.unreadableTitle');
  saveRecord('reminders', buildReminder(buildSpokenDraft(text, language, tappedOn), createId(), now));
}
