import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TemplateRow } from './TemplateRow';
import { useTemplateOptions, type TemplateOption } from './useTemplateOptions';
import { EmptyState } from '../../components/EmptyState';
import { FilterChips } from '../../components/FilterChips';
import { SearchField } from '../../components/SearchField';
import { SectionCardList, type CardSection } from '../../components/SectionCardList';
import { StackScreen } from '../../components/StackScreen';
import { sortByOrder } from '../../domain/list';
import type { ReminderDraft } from '../../domain/reminder';
import { foldText, parseSearchTerms } from '../../domain/search';
import { useAppState } from '../../hooks/useAppState';
import { useLocalizer } from '../../hooks/useLocalizer';
import { getCategoryName } from '../../i18n/recordNames';
import type { ScreenProps } from '../../navigation/routes';
import { layout, spacing } from '../../theme';

/** A filter is one of these or the key of a section. */
const ALL_FILTER = 'all';
const OWN_FILTER = 'own';
const UNCATEGORIZED_KEY = 'uncategorized';

type TemplateSection = CardSection<TemplateOption>;

/** Groups the templates by category and omits empty categories. */
function useTemplateSections(): TemplateSection[] {
  const localizer = useLocalizer();
  const options = useTemplateOptions();
  const categories = useAppState((state) => state.categories);
  const headings: Omit<TemplateSection, 'items'>[] = [
    ...sortByOrder(categories.values()).map((category) => ({
      key: category.id,
      title: getCategoryName(localizer, category),
      tone: category.color,
    })),
    { key: UNCATEGORIZED_KEY, title: localizer.t('templates.other'), tone: 'gray' },
  ];
  return headings
    .map((heading) => ({
      ...heading,
      items: options.filter(({ fields }) => (fields.categoryId ?? UNCATEGORIZED_KEY) === heading.key),
    }))
    .filter(({ items }) => items.length > 0);
}

function filterSection(section: TemplateSection, filter: string, searchTerms: readonly string[]): TemplateSection {
  const items = section.items.filter(({ isOwn, fields }) => {
    const isIncluded = filter === ALL_FILTER || filter === section.key || (filter === OWN_FILTER && isOwn);
    const text = foldText(`${fields.title}\n${fields.notes}\n${section.title}`);
    return isIncluded && searchTerms.every((term) => text.includes(term));
  });
  return { ...section, items };
}

export function TemplatePickerScreen({ navigation }: ScreenProps<'TemplatePicker'>): ReactElement {
  const { t } = useLocalizer();
  const sections = useTemplateSections();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState(ALL_FILTER);
  const searchTerms = parseSearchTerms(query);
  const filters = [
    { key: ALL_FILTER, title: t('templates.all') },
    { key: OWN_FILTER, title: t('templates.own') },
    ...sections,
  ];

  /** Returns to the editor that opened the picker, if there is one. */
  function openEditor(initialFields: Partial<ReminderDraft>): void {
    const isAboveEditor = navigation.getState().routes.at(-2)?.name === 'ReminderEditor';
    if (isAboveEditor) navigation.popTo('ReminderEditor', { initialFields });
    else navigation.navigate('ReminderEditor', { initialFields });
  }

  /** A search covers all templates. */
  function changeQuery(text: string): void {
    setQuery(text);
    setFilter(ALL_FILTER);
  }

  const emptyState =
    searchTerms.length > 0 ? (
      <EmptyState
        icon="search-outline"
        title={t('templates.noResults.title')}
        message={t('templates.noResults.message')}
        action={{ label: t('templates.noResults.action'), onPress: () => openEditor({ title: query.trim() }) }}
      />
    ) : (
      <EmptyState
        icon="copy-outline"
        title={t('templates.noneSaved.title')}
        message={t('templates.noneSaved.message')}
      />
    );

  return (
    <StackScreen variant="cards" title={t('templates.title')}>
      <View style={styles.search}>
        <SearchField value={query} onChange={changeQuery} placeholder={t('templates.searchPlaceholder')} />
      </View>
      <FilterChips
        label={t('editor.category')}
        options={filters.map(({ key, title }) => ({ value: key, label: title }))}
        value={filter}
        onChange={setFilter}
      />
      <SectionCardList
        key={filter}
        sections={sections.map((section) => filterSection(section, filter, searchTerms))}
        getKey={({ id }) => id}
        renderItem={(option) => (
          <TemplateRow
            option={option}
            searchTerms={searchTerms}
            onSelect={() => openEditor(option.fields)}
            onEdit={() => navigation.navigate('TemplateEditor', { templateId: option.id })}
          />
        )}
        emptyState={emptyState}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: layout.cardInset, paddingBottom: spacing.sm },
});
