import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { useAppState } from '../../hooks/useAppState';
import { useLocalizer } from '../../hooks/useLocalizer';
import { TemplateShortcuts } from '../templates/TemplateShortcuts';

export function HomeEmptyState({ isSearching, listId }: { isSearching: boolean; listId: string | null }): ReactElement {
  const navigation = useNavigation();
  const { t } = useLocalizer();
  const hasReminders = useAppState((state) => state.reminders.size > 0);
  if (isSearching)
    return <EmptyState icon="search-outline" title={t('home.noResults.title')} message={t('home.noResults.message')} />;

  const textKey = hasReminders ? 'clear' : 'empty';
  const action = {
    label: t(`home.${textKey}.action`),
    onPress: () => navigation.navigate('ReminderEditor', listId ? { initialFields: { listId } } : undefined),
  };
  return (
    <EmptyState
      icon="checkmark-sharp"
      title={t(`home.${textKey}.title`)}
      message={t(`home.${textKey}.message`)}
      action={action}
    >
      <TemplateShortcuts />
    </EmptyState>
  );
}
