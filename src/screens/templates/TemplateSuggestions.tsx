import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useRef, type ReactElement } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';

import { useFeaturedTemplates } from './useTemplateOptions';
import { Chip } from '../../components/Chip';
import type { ReminderDraft } from '../../domain/reminder';
import { useLocalizer } from '../../hooks/useLocalizer';
import type { ScreenProps } from '../../navigation/routes';
import { layout, spacing } from '../../theme';

const MAX_OWN_TEMPLATES = 5;
const MAX_CHIP_WIDTH = 240;

interface TemplateSuggestionsProps {
  onApply: (fields: Partial<ReminderDraft>) => void;
}

/** The picker returns its choice to the open editor by replacing the route's `initialFields`. */
function usePickedTemplate(onApply: TemplateSuggestionsProps['onApply']): void {
  const fields = useRoute<ScreenProps<'ReminderEditor'>['route']>().params?.initialFields;
  const appliedFieldsRef = useRef(fields);
  useEffect(() => {
    if (fields && fields !== appliedFieldsRef.current) onApply(fields);
    appliedFieldsRef.current = fields;
  }, [fields, onApply]);
}

export function TemplateSuggestions({ onApply }: TemplateSuggestionsProps): ReactElement {
  const navigation = useNavigation();
  const { t } = useLocalizer();
  const { own, builtIn } = useFeaturedTemplates();
  usePickedTemplate(onApply);

  function applyTemplate(fields: Partial<ReminderDraft>): void {
    Keyboard.dismiss();
    onApply(fields);
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.chips}
    >
      <Chip icon="grid-outline" label={t('templates.showAll')} onPress={() => navigation.navigate('TemplatePicker')} />
      {[...own.slice(0, MAX_OWN_TEMPLATES), ...builtIn].map(({ id, icon, label, fields }) => (
        <View key={id} style={styles.chip}>
          <Chip icon={icon} label={label} onPress={() => applyTemplate(fields)} />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 0, marginHorizontal: -layout.screenMargin, marginVertical: spacing.xs },
  chips: { gap: spacing.md, paddingHorizontal: layout.screenMargin },
  chip: { maxWidth: MAX_CHIP_WIDTH },
});
