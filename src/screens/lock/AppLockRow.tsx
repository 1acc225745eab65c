import { useState, type ReactElement } from 'react';

import { useUnlockMethod } from './useUnlockMethod';
import { setAppLock } from '../../commands/lock/appLock';
import { SwitchRow } from '../../components/FieldRow';
import { useAppState } from '../../hooks/useAppState';
import { useCommand } from '../../hooks/useCommand';
import { useLocalizer } from '../../hooks/useLocalizer';
import type { AuthenticationResult } from '../../services/authenticator/authenticator';

export function AppLockRow(): ReactElement {
  const { t } = useLocalizer();
  const { runCommand } = useCommand();
  const isOn = useAppState((state) => state.settings.appLock);
  const method = useUnlockMethod();
  const [lastResult, setLastResult] = useState<AuthenticationResult | null>(null);

  async function changeAppLock(appLock: boolean): Promise<void> {
    const outcome = await runCommand((context) => setAppLock(context, appLock));
    setLastResult(outcome.isSuccess ? outcome.value : null);
  }

  function getError(): string | undefined {
    if (lastResult === 'noPasscode' || (isOn && method === 'none')) return t('lock.needsPasscode');
    return lastResult === 'failed' ? t('lock.failed') : undefined;
  }

  return (
    <SwitchRow
      icon="lock-closed-outline"
      label={t('lock.setting')}
      hint={t(isOn ? 'lock.settingOn' : 'lock.settingOff')}
      error={getError()}
      isOn={isOn}
      onChange={(appLock) => void changeAppLock(appLock)}
    />
  );
}
