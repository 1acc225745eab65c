import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFeaturedTemplates } from './useTemplateOptions';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipGroup';
import { Text } from '../../components/Text';
import { DEFAULT_LIST_ID } from '../../domain/list';
import { useAppState } from '../../hooks/useAppState';
import { useLocalizer } from '../../hooks/useLocalizer';
import type { TabRoutes } from '../../navigation/routes';
import { spacing } from '../../theme';

const SHORTCUT_COUNT = 3;

/** Template chips for the empty Home. A reminder made from one starts in the selected list. */
export function TemplateShortcuts(): ReactElement {
  const navigation = useNavigation();
  const { params } = useRoute<RouteProp<TabRoutes, 'Home'>>();
  const { t } = useLocalizer();
  const listId = useAppState(({ lists }) => lists.get(params?.listId ?? '')?.id ?? DEFAULT_LIST_ID);
  const { builtIn } = useFeaturedTemplates();
  return (
    <View style={styles.container}>
      <Text variant="caption" color="textSecondary" style={styles.caption}>
        {t('templates.orStart')}
      </Text>
      <ChipRow isCentered>
        {builtIn.slice(0, SHORTCUT_COUNT).map(({ id, icon, label, fields }) => (
          <Chip
            key={id}
            surface="page"
            icon={icon}
            label={label}
            onPress={() => navigation.navigate('ReminderEditor', { initialFields: { ...fields, listId } })}
          />
        ))}
        <Chip
          surface="page"
          icon="grid-outline"
          label={t('templates.showAll')}
          onPress={() => navigation.navigate('TemplatePicker')}
        />
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, marginTop: spacing.lg },
  caption: { textAlign: 'center' },
});
