import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';

import { useBirthdayCandidates } from './useBirthdayCandidates';
import { importBirthdays } from '../../commands/birthdays/importBirthdays';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { CardRow } from '../../components/CardRow';
import { CheckMark } from '../../components/Checkbox';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { LoadingState } from '../../components/LoadingState';
import { SectionCardList } from '../../components/SectionCardList';
import { StackScreen } from '../../components/StackScreen';
import { filterNewCandidates, type BirthdayCandidate } from '../../domain/birthday/calendarImport';
import { useAppContext } from '../../hooks/useAppState';
import { useCommand } from '../../hooks/useCommand';
import { useEditorSave } from '../../hooks/useEditorSave';
import { useLocalizer } from '../../hooks/useLocalizer';
import type { ScreenProps } from '../../navigation/routes';
import { useTheme } from '../../theme';
import { CalendarAccessPrompt, useHasCalendarAccess } from '../calendar/CalendarAccessPrompt';

interface CandidateRowProps {
  candidate: BirthdayCandidate;
  isImported: boolean;
  isSelected: boolean;
  onToggle: () => void;
}

function CandidateRow({
  candidate: { name, birthDate },
  isImported,
  isSelected,
  onToggle,
}: CandidateRowProps): ReactElement {
  const { t, formatDate } = useLocalizer();
  const { colors } = useTheme();
  const date = formatDate(birthDate, 'dayMonth');
  const rowProps = { title: name, subtitle: date, leading: <Avatar name={name} /> };
  if (isImported) {
    const mark = <Icon name="checkmark-done" size={24} color={colors.textSecondary} />;
    return (
      <CardRow
        {...rowProps}
        role="listitem"
        pointerEvents="none"
        aria-label={`${name}, ${date}, ${t('birthdays.import.sectionImported')}`}
        trailing={mark}
      />
    );
  }
  return (
    <CardRow
      {...rowProps}
      role="checkbox"
      aria-checked={isSelected}
      aria-label={`${name}, ${date}`}
      onPress={onToggle}
      trailing={<CheckMark isChecked={isSelected} />}
    />
  );
}

function SearchStatus({
  status,
  retrySearch,
}: Omit<ReturnType<typeof useBirthdayCandidates>, 'candidates'>): ReactElement {
  const navigation = useNavigation<ScreenProps<'BirthdayImport'>['navigation']>();
  const { t } = useLocalizer();
  if (status === 'loading') return <LoadingState message={t('birthdays.import.loading')} />;
  if (status === 'failed') {
    return (
      <EmptyState
        icon="alert-outline"
        title={t('calendar.failed.title')}
        message={t('calendar.failed.message')}
        action={{ label: t('common.tryAgain'), onPress: retrySearch }}
      />
    );
  }
  return (
    <EmptyState
      icon="gift-outline"
      title={t('birthdays.import.empty.title')}
      message={t('birthdays.import.empty.message')}
      action={{ label: t('birthdays.import.empty.action'), onPress: () => navigation.replace('PersonEditor') }}
    />
  );
}

function ImportChecklist(): ReactElement {
  const navigation = useNavigation();
  const { t } = useLocalizer();
  const { store } = useAppContext();
  const { runUndoable } = useCommand();
  const { isSaving, runSave } = useEditorSave(false);
  const { candidates, ...search } = useBirthdayCandidates();
  // Every new person starts selected.
  const [deselectedIds, setDeselectedIds] = useState<ReadonlySet<string>>(new Set());
  // The reminders are read once per search, so that the rows stay in place while the screen closes after the import.
  const newCandidates = useMemo(
    () => new Set(filterNewCandidates(candidates, store.getState().reminders.values())),
    [candidates, store],
  );
  const selection = [...newCandidates].filter(({ eventId }) => !deselectedIds.has(eventId));
  const isAllSelected = selection.length === newCandidates.size;

  function toggleCandidate({ eventId }: BirthdayCandidate): void {
    const eventIds = new Set(deselectedIds);
    if (!eventIds.delete(eventId)) eventIds.add(eventId);
    setDeselectedIds(eventIds);
  }

  function toggleAll(): void {
    setDeselectedIds(new Set(isAllSelected ? candidates.map(({ eventId }) => eventId) : []));
  }

  async function importAndLeave(): Promise<void> {
    const { isSuccess } = await runUndoable(
      (context) => importBirthdays(context, selection),
      (count) => t('birthdays.import.imported', { count }),
    );
    if (isSuccess) navigation.goBack();
  }

  const hasNewCandidates = newCandidates.size > 0;
  return (
    <StackScreen
      variant="cards"
      title={t('birthdays.import.title')}
      subtitle={hasNewCandidates ? t('birthdays.import.subtitle') : undefined}
      actions={
        hasNewCandidates && (
          <Button
            variant="plain"
            label={t(isAllSelected ? 'birthdays.import.selectNone' : 'birthdays.import.selectAll')}
            onPress={toggleAll}
          />
        )
      }
      footer={
        hasNewCandidates && (
          <Button
            label={t('birthdays.import.submit', { count: selection.length })}
            disabled={selection.length === 0}
            isBusy={isSaving}
            onPress={() => runSave(importAndLeave)}
          />
        )
      }
    >
      <SectionCardList
        sections={[
          { key: 'new', title: t('birthdays.import.sectionNew'), tone: 'pink', items: [...newCandidates] },
          {
            key: 'imported',
            title: t('birthdays.import.sectionImported'),
            tone: 'later',
            items: candidates.filter((candidate) => !newCandidates.has(candidate)),
          },
        ]}
        getKey={({ eventId }) => eventId}
        renderItem={(candidate) => (
          <CandidateRow
            candidate={candidate}
            isImported={!newCandidates.has(candidate)}
            isSelected={!deselectedIds.has(candidate.eventId)}
            onToggle={() => toggleCandidate(candidate)}
          />
        )}
        emptyState={<SearchStatus {...search} />}
      />
    </StackScreen>
  );
}

export function BirthdayImportScreen(): ReactElement {
  const { t } = useLocalizer();
  const hasAccess = useHasCalendarAccess();
  if (hasAccess) return <ImportChecklist />;
  return (
    <StackScreen title={t('birthdays.import.title')}>
      <CalendarAccessPrompt purpose="import" />
    </StackScreen>
  );
}
