import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { DetailPartProps } from './detailProps';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { buildTimeline, isDeadlineSoon } from '../../../domain/contract/contractStatus';
import { useToday } from '../../../hooks/useAppState';
import { useLocalizer } from '../../../hooks/useLocalizer';
import { createStyles, radius, spacing, useTheme } from '../../../theme';

const MARKER_SIZE = 16;

export function Timeline({ reminder, status }: DetailPartProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t, formatDate } = useLocalizer();
  const today = useToday();
  const milestones = buildTimeline(reminder, today);
  const deadlineColor = status.phase === 'running' && isDeadlineSoon(reminder, status, today) ? 'danger' : 'text';
  const todayIndex = milestones.findIndex(({ kind }) => kind === 'today');

  return (
    <Section title={t('contracts.detail.timeline')}>
      {milestones.map(({ kind, date }, index) => (
        <View key={kind} accessible style={styles.milestone}>
          <View style={styles.track}>
            <View style={[styles.line, index <= todayIndex && styles.elapsedLine, index === 0 && styles.hidden]} />
            <View
              style={[
                styles.marker,
                index < todayIndex && styles.elapsedMarker,
                kind === 'today' && styles.todayMarker,
                kind === 'deadline' && [styles.deadlineMarker, { borderColor: colors[deadlineColor] }],
              ]}
            />
            <View
              style={[
                styles.line,
                index < todayIndex && styles.elapsedLine,
                index === milestones.length - 1 && styles.hidden,
              ]}
            />
          </View>
          <View style={styles.texts}>
            <Text variant={kind === 'deadline' ? 'button' : 'body'} style={styles.shrink}>
              {t(`contracts.detail.milestones.${kind}`)}
            </Text>
            <Text variant="label" color={kind === 'deadline' ? deadlineColor : 'textSecondary'}>
              {formatDate(date, 'dayMonthYear')}
            </Text>
          </View>
        </View>
      ))}
    </Section>
  );
}

const useStyles = createStyles((colors) => ({
  milestone: { flexDirection: 'row', gap: spacing.lg },
  track: { alignItems: 'center', width: 21 },
  line: { flex: 1, width: 3, backgroundColor: colors.separator },
  elapsedLine: { backgroundColor: colors.ring },
  hidden: { opacity: 0 },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderWidth: 2,
    borderRadius: radius.pill,
    borderColor: colors.outline,
  },
  elapsedMarker: { borderColor: colors.ring, backgroundColor: colors.ring },
  todayMarker: { borderColor: colors.text, backgroundColor: colors.brand },
  deadlineMarker: { borderWidth: 5 },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    paddingVertical: 10,
  },
  shrink: { flexShrink: 1 },
}));
