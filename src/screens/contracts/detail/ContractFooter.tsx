import { useState, type ReactElement } from 'react';

import type { DetailPartProps } from './detailProps';
import { MailSheet } from './MailSheet';
import { Button } from '../../../components/Button';
import { useCommand } from '../../../hooks/useCommand';
import { useLocalizer } from '../../../hooks/useLocalizer';
import { DetailFooter } from '../../reminderDetail/DetailFooter';

export function ContractFooter({ reminder }: Pick<DetailPartProps, 'reminder'>): ReactElement {
  const { t } = useLocalizer();
  const { runCommand } = useCommand();
  const [mailSheet, setMailSheet] = useState<{ hasMailAccount: boolean } | null>(null);
  // That footer offers Resume or Restore for any kind of reminder.
  if (reminder.state !== 'active') return <DetailFooter reminder={reminder} />;

  async function openMailSheet(): Promise<void> {
    const outcome = await runCommand(({ services }) => services.mailComposer.canComposeMail());
    setMailSheet({ hasMailAccount: outcome.isSuccess && outcome.value });
  }

  return (
    <>
      <Button icon="mail-outline" label={t('contracts.mail.prepare')} onPress={() => void openMailSheet()} />
      {mailSheet && <MailSheet contract={reminder.contract} {...mailSheet} onClose={() => setMailSheet(null)} />}
    </>
  );
}
