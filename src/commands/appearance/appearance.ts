import { DEFAULT_APPEARANCE, type AppIconName } from '../../domain/appearance';
import type { ColorTheme } from '../../domain/settings';
import type { AppContext } from '../appContext';
import { requireFeature } from '../requireFeature';
import { updateSettings } from '../settings';

/** The default needs no Plus, so a lapsed user can return to it. */
export async function changeColorTheme(context: AppContext, colorTheme: ColorTheme): Promise<void> {
  if (colorTheme !== DEFAULT_APPEARANCE) requireFeature(context.store.getState(), 'themes');
  await updateSettings(context, { colorTheme });
}

/** Success is judged by the icon that the system reports afterwards, because iOS can reject a change that it made. */
export async function changeAppIcon(
  { services, store }: AppContext,
  name: AppIconName,
): Promise<'changed' | 'refused'> {
  if (name !== DEFAULT_APPEARANCE) requireFeature(store.getState(), 'themes');
  const { appIcon, logger } = services;
  await appIcon.setIconName(name).catch((error: unknown) => logger.logError('setIconName', error));
  return (await appIcon.getIconName()) === name ? 'changed' : 'refused';
}
