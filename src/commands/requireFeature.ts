import { AppError } from '../domain/appError';
import { getFeatureAccess, type PlusFeature } from '../domain/plus';
import type { AppState } from '../store/appStore';

export function requireFeature({ settings }: AppState, feature: PlusFeature): void {
  const access = getFeatureAccess(feature, settings);
  if (access !== 'available') throw new AppError('plusRequired', `Access to feature ${feature} is ${access}`);
}
