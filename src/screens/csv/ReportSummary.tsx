import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ImportReport } from './useCsvImport';
import { Banner } from '../../components/Banner';
import { Icon } from '../../components/Icon';
import { ProgressRing } from '../../components/ProgressRing';
import { Text } from '../../components/Text';
import { useLocalizer } from '../../hooks/useLocalizer';
import type { Localizer } from '../../i18n/localizer';
import { createStyles, layout, radius, spacing, useTheme } from '../../theme';

const MAX_LISTED_NAMES = 3;

function describeNewNames({ t }: Localizer, key: 'newLists' | 'newCategories', allNames: string[]): string {
  if (allNames.length === 0) return '';
  const listedNames = allNames.slice(0, MAX_LISTED_NAMES).join(', ');
  const count = allNames.length - MAX_LISTED_NAMES;
  const names = count > 0 ? t('csv.preview.moreNames', { names: listedNames, count }) : listedNames;
  return t(`csv.preview.${key}`, { count: allNames.length, names });
}

/** The ring shows the share of the file's rows that is imported. */
export function ReportSummary({ report: { csv, plan, changes } }: { report: ImportReport }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const localizer = useLocalizer();
  const { t } = localizer;
  const { newRows, skippedRows, duplicateRows } = plan;
  const count = newRows.length;

  const details = [
    skippedRows.length > 0 ? t('csv.summary.skipped', { count: skippedRows.length }) : '',
    duplicateRows.length > 0 ? t('csv.summary.duplicates', { count: duplicateRows.length }) : '',
    describeNewNames(localizer, 'newLists', plan.newListNames),
    describeNewNames(localizer, 'newCategories', plan.newCategoryNames),
  ].filter(Boolean);
  const hasTodoistSeries = csv.format === 'todoist' && newRows.some(({ scheduleType }) => scheduleType !== 'once');

  return (
    <>
      <View style={styles.card}>
        <ProgressRing
          progress={count / (count + skippedRows.length + duplicateRows.length)}
          size={64}
          strokeWidth={7}
          color={colors.ring}
        >
          <Icon name={changes ? 'checkmark' : 'arrow-down'} size={26} />
        </ProgressRing>
        <View aria-live="polite" style={styles.texts}>
          <Text variant="subheading">
            {count === 0 ? t('csv.summary.nothingNew') : t(`csv.summary.${changes ? 'imported' : 'new'}`, { count })}
          </Text>
          {details.map((detail) => (
            <Text key={detail} variant="caption" color="textSecondary" numberOfLines={3}>
              {detail}
            </Text>
          ))}
        </View>
      </View>
      {hasTodoistSeries && (
        <Banner icon="calendar" title={t('csv.preview.todoistTitle')} message={t('csv.preview.todoistMessage')} />
      )}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xl,
    padding: layout.screenMargin,
    marginBottom: layout.cardGap,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  texts: { flex: 1, gap: spacing.xxs },
}));
