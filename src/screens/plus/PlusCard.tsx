import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ManageSubscriptionRow } from './ManageSubscriptionRow';
import { usePlanDescription } from './usePlanDescription';
import { AppMark } from '../../components/AppMark';
import { Icon } from '../../components/Icon';
import { Pressable } from '../../components/Pressable';
import { Text } from '../../components/Text';
import { useLocalizer } from '../../hooks/useLocalizer';
import { createStyles, radius, spacing } from '../../theme';

export function PlusCard(): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { t } = useLocalizer();
  const description = usePlanDescription();
  return (
    <>
      <Pressable
        aria-label={`${t('plus.title')}, ${description}`}
        onPress={() => navigation.navigate('Paywall')}
        pressedScale={0.98}
        style={styles.card}
      >
        <AppMark size={52} />
        <View style={styles.texts}>
          <Text variant="heading">{t('plus.title')}</Text>
          <Text variant="caption">{description}</Text>
        </View>
        <Icon name="chevron-forward" size={18} />
      </Pressable>
      <ManageSubscriptionRow />
    </>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.tones.brand.background,
  },
  texts: { flex: 1 },
}));
