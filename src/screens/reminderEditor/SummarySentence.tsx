import type { ReactElement, ReactNode } from 'react';
import { Trans } from 'react-i18next';

import type { EditorPartProps } from './editorFields';
import { Text } from '../../components/Text';
import { hasAnchorModeChoice, type Schedule } from '../../domain/schedule';
import { useToday } from '../../hooks/useAppState';
import { useLocalizer } from '../../hooks/useLocalizer';
import { describeRepeatPhrase } from '../../i18n/describeSchedule';
import { i18n } from '../../i18n/i18n';
import { joinNumberAndWord } from '../../i18n/joinNumberAndWord';
import { createStyles, spacing } from '../../theme';

function SentenceValue({ onPress, children }: { onPress: () => void; children?: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <Text variant="lead" role="link" onPress={onPress} style={styles.value}>
      {children}
    </Text>
  );
}

function getSentenceKey(schedule: Schedule): 'once' | 'plain' | Schedule['anchorMode'] {
  if (schedule.scheduleType === 'once') return 'once';
  return hasAnchorModeChoice(schedule) ? schedule.anchorMode : 'plain';
}

/** Restates the schedule as a sentence. Tapping a value opens its field. */
export function SummarySentence({ draft, preview, isNew, getExpansion }: EditorPartProps): ReactElement {
  const styles = useStyles();
  const localizer = useLocalizer();
  const { t, formatDate, formatTime } = localizer;
  const today = useToday();
  const { schedule } = draft;

  const values = {
    repeat: describeRepeatPhrase(localizer, schedule),
    date: joinNumberAndWord(formatDate(preview.nextDue, 'dayMonth', today)),
    time: formatTime(draft.notifyTime),
    dueLabel: t(isNew ? 'editor.sentence.firstDue' : 'editor.sentence.nextDue'),
  };
  const fields = ['repeat', 'anchor', 'date', 'time'] as const;
  const components = Object.fromEntries(
    fields.map((field) => [field, <SentenceValue key={field} onPress={getExpansion(field).onPress} />]),
  );

  return (
    <Text variant="lead" style={styles.sentence}>
      <Trans
        i18n={i18n}
        t={t}
        i18nKey={`editor.sentence.${getSentenceKey(schedule)}`}
        values={values}
        components={components}
      />
    </Text>
  );
}

const useStyles = createStyles((colors) => ({
  sentence: { marginTop: spacing.md },
  value: { fontWeight: '700', textDecorationLine: 'underline', textDecorationColor: colors.brand },
}));
