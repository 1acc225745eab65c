import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '../../components/Badge';
import { CheckMark } from '../../components/Checkbox';
import { Pressable } from '../../components/Pressable';
import { Text } from '../../components/Text';
import { computeYearlySavingPercent, type Product, type ProductId } from '../../domain/plus';
import { useLocalizer } from '../../hooks/useLocalizer';
import { createStyles, LIMITED_FONT_SCALE, radius, spacing } from '../../theme';

interface PlanPickerProps {
  products: readonly Product[];
  selectedId?: ProductId;
  onSelect: (productId: ProductId) => void;
}

export function PlanPicker({ products, selectedId, onSelect }: PlanPickerProps): ReactElement {
  const styles = useStyles();
  const { t } = useLocalizer();
  const savingPercent = computeYearlySavingPercent(products);
  return (
    <View role="radiogroup" aria-label={t('plus.plan')} style={styles.plans}>
      {products.map(({ id, displayPrice, trialDays }) => {
        const name = t(`plus.plans.${id}.name`);
        const summary = trialDays ? t('plus.trial.summary', { count: trialDays }) : t(`plus.plans.${id}.summary`);
        return (
          <Pressable
            key={id}
            role="radio"
            aria-checked={id === selectedId}
            aria-label={`${name}, ${displayPrice}, ${summary}`}
            onPress={() => onSelect(id)}
            pressedScale={0.98}
            style={[styles.plan, id === selectedId && styles.selectedPlan]}
          >
            <CheckMark isRound isChecked={id === selectedId} />
            <View style={styles.texts}>
              <View style={styles.nameLine}>
                <Text variant="row">{name}</Text>
                {id === 'yearly' && savingPercent !== null && (
                  <Badge label={t('plus.saving', { percent: savingPercent })} />
                )}
              </View>
              <Text variant="caption" color="textSecondary">
                {summary}
              </Text>
            </View>
            <Text variant="button" maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
              {displayPrice}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  plans: { gap: spacing.md },
  plan: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderWidth: 2,
    borderRadius: radius.card,
    borderColor: colors.separator,
  },
  selectedPlan: { borderColor: colors.button },
  texts: { flex: 1 },
  nameLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
}));
