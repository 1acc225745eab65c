import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { findNextDeadline, type Contract } from '../../../domain/contract';
import { LANGUAGES } from '../../../domain/settings';
import { useAppState, useToday } from '../../../hooks/useAppState';
import { useCommand } from '../../../hooks/useCommand';
import { useLocalizer } from '../../../hooks/useLocalizer';
import { useServices } from '../../../hooks/useServices';
import { useTapGuard } from '../../../hooks/useTapGuard';
import { useShowToast } from '../../../hooks/useToast';
import { buildCancellationMail } from '../../../i18n/describeContract';
import { getLocalizer } from '../../../i18n/localizer';
import { createStyles, radius, spacing } from '../../../theme';

interface MailSheetProps {
  contract: Contract;
  hasMailAccount: boolean;
  onClose: () => void;
}

export function MailSheet({ contract, hasMailAccount, onClose }: MailSheetProps): ReactElement {
  const styles = useStyles();
  const { t, formatDate, language: appLanguage } = useLocalizer();
  const { mailComposer, shareSheet } = useServices();
  const { runCommand } = useCommand();
  const showToast = useShowToast();
  const runOnce = useTapGuard();
  const today = useToday();
  const [language, setLanguage] = useState(appLanguage);
  const [copiedText, setCopiedText] = useState<string | null>(null);
  const mailLocalizer = useAppState(({ settings, deviceLocale }) =>
    getLocalizer({ settings: { ...settings, language }, deviceLocale }),
  );
  const mail = buildCancellationMail(mailLocalizer, contract, today);
  const text = `${mail.subject}\n\n${mail.body}`;
  const deadline = findNextDeadline(contract, today);
  const hints = [
    !contract.holderName && t('contracts.mail.nameHint'),
    deadline && t('contracts.mail.arrivalHint', { date: formatDate(deadline.cancellationDay, 'dayMonthYear') }),
  ];

  async function openComposer(): Promise<void> {
    const outcome = await runCommand(() => mailComposer.composeMail(mail));
    if (!outcome.isSuccess || outcome.value === 'cancelled') return;
    onClose();
    showToast({ message: t('contracts.mail.afterSending') });
  }

  async function copyText(): Promise<void> {
    if ((await runCommand(() => shareSheet.copyText(text))).isSuccess) setCopiedText(text);
  }

  return (
    <Sheet title={t('contracts.mail.title')} onClose={onClose}>
      {!hasMailAccount && (
        <Banner
          icon="mail-outline"
          title={t('contracts.mail.noAccountTitle')}
          message={t('contracts.mail.noAccountMessage')}
        />
      )}
      <View style={styles.content}>
        <SegmentedControl
          label={t('contracts.mail.language')}
          options={LANGUAGES.map((value) => ({ value, label: t(`contracts.mail.languages.${value}`) }))}
          value={language}
          onChange={setLanguage}
        />
        <View style={styles.letter}>
          <View style={styles.header}>
            {mail.recipient !== '' && (
              <Text variant="caption" color="textSecondary" selectable>
                {t('contracts.mail.recipient', { address: mail.recipient })}
              </Text>
            )}
            <Text variant="label">{mail.subject}</Text>
          </View>
          <Text variant="caption">{mail.body}</Text>
        </View>
        <Text variant="caption" color="textSecondary">
          {hints.filter(Boolean).join(' ')}
        </Text>
        {hasMailAccount && (
          <Button icon="mail-outline" label={t('contracts.mail.open')} onPress={() => runOnce(openComposer)} />
        )}
        <View style={styles.buttons}>
          <Button
            variant={hasMailAccount ? 'secondary' : 'primary'}
            icon={copiedText === text ? 'checkmark' : 'copy-outline'}
            label={t(copiedText === text ? 'contracts.mail.copied' : 'contracts.mail.copy')}
            onPress={() => void copyText()}
            style={styles.button}
          />
          <Button
            variant="secondary"
            icon="share-outline"
            label={t('contracts.mail.share')}
            onPress={() => void runCommand(() => shareSheet.shareText(text))}
            style={styles.button}
          />
        </View>
      </View>
    </Sheet>
  );
}

const useStyles = createStyles((colors) => ({
  content: { gap: spacing.lg },
  letter: { padding: spacing.xl, borderWidth: 1, borderRadius: radius.card, borderColor: colors.separator },
  header: {
    gap: spacing.xxs,
    marginBottom: spacing.lg,
    paddingBottom: spacing.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.separator,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  button: { flexGrow: 1 },
}));
