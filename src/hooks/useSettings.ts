import { useAppState } from './useAppState';
import { useCommand } from './useCommand';
import { updateSettings } from '../commands/settings';
import type { Settings } from '../domain/settings';

export function useSettings(): [Settings, (patch: Partial<Settings>) => void] {
  const settings = useAppState((state) => state.settings);
  const { runCommand } = useCommand();
  return [settings, (patch) => void runCommand((context) => updateSettings(context, patch))];
}
