import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { FieldRow } from '../../components/FieldRow';
import { Text } from '../../components/Text';
import { getPhraseFields, parseReminderPhrase } from '../../domain/phrase';
import type { ReminderDraft } from '../../domain/reminder';
import { useToday } from '../../hooks/useAppState';
import { useLocalizer } from '../../hooks/useLocalizer';
import { describeDay } from '../../i18n/describeDate';
import { describeLimits, describeRepeat } from '../../i18n/describeSchedule';
import { spacing } from '../../theme';

interface DictationConfirmationProps {
  draft: ReminderDraft;
  transcript: string;
  onApply: (fields: Partial<ReminderDraft>) => void;
  onRetry: () => void;
}

/** Shows the fields as they would be with `transcript` applied. */
export function DictationConfirmation(props: DictationConfirmationProps): ReactElement {
  const { draft, transcript, onApply, onRetry } = props;
  const localizer = useLocalizer();
  const { t, language, formatTime } = localizer;
  const today = useToday();
  const phrase = useMemo(
    () => parseReminderPhrase({ text: transcript, language, today }),
    [transcript, language, today],
  );
  const fields = getPhraseFields(phrase);
  const { title, notifyTime } = { ...draft, ...fields };
  const { schedule, firstDue } = phrase;

  return (
    <View>
      <Text color="textSecondary" aria-live="polite" style={styles.transcript}>
        {t('phrase.dictation.heard', { transcript })}
      </Text>
      <FieldRow
        icon="text-outline"
        label={t('phrase.dictation.fields.title')}
        value={title || t('common.none')}
        isValueMuted={!fields.title}
      />
      {schedule && firstDue && (
        <>
          <FieldRow
            icon="repeat"
            label={t('phrase.dictation.fields.repeat')}
            value={describeRepeat(localizer, schedule)}
            hint={describeLimits(localizer, schedule, today) || undefined}
          />
          <FieldRow
            icon="calendar-outline"
            label={t(`phrase.dictation.fields.${schedule.scheduleType === 'once' ? 'due' : 'firstDue'}`)}
            value={describeDay(localizer, firstDue, today)}
          />
        </>
      )}
      <FieldRow
        icon="time-outline"
        label={t('phrase.dictation.fields.time')}
        value={formatTime(notifyTime)}
        isValueMuted={!fields.notifyTime}
        hasSeparator={false}
        footnote={schedule ? undefined : t('phrase.dictation.noSchedule')}
      />
      <View style={styles.actions}>
        <Button icon="checkmark" label={t('phrase.dictation.apply')} onPress={() => onApply(fields)} />
        <Button variant="plain" icon="mic-outline" label={t('phrase.dictation.repeat')} onPress={onRetry} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  transcript: { marginBottom: spacing.md },
  actions: { gap: spacing.md, marginTop: spacing.lg },
});
