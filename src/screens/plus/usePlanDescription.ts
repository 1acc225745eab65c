import { useAppState, useToday } from '../../hooks/useAppState';
import { useLocalizer } from '../../hooks/useLocalizer';

/** Describes the plan and a running trial, or what Plus offers to a user without it. */
export function usePlanDescription(): string {
  const { t, formatDate } = useLocalizer();
  const today = useToday();
  const { plusEntitlement, trialEnd, hasHadPlus } = useAppState((state) => state.settings);
  if (plusEntitlement === 'none') return t(hasHadPlus ? 'plus.card.lapsed' : 'plus.card.offer');
  const plan = t(`plus.plans.${plusEntitlement}.status`);
  if (trialEnd === null || trialEnd < today) return plan;
  return `${plan}\n${t('plus.trial.end', { date: formatDate(trialEnd, 'dayMonth', today) })}`;
}
