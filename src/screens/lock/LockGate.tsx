import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type FocusEvent } from 'react-native';

import { LockScreen } from './LockScreen';
import { useAppState } from '../../hooks/useAppState';
import { selectIsLocked } from '../../store/appStore';

function rejectFocus({ target }: FocusEvent): void {
  target.blur();
}

/** Keeps `children` mounted and laid out while the app is locked, so that typed input and open sheets survive. */
export function LockGate({ children }: { children: ReactNode }): ReactElement {
  const isLocked = useAppState(selectIsLocked);
  return (
    <View style={styles.fill}>
      <View
        collapsable={false}
        aria-hidden={isLocked}
        onFocus={isLocked ? rejectFocus : undefined}
        style={[styles.fill, isLocked && styles.hidden]}
      >
        {children}
      </View>
      {isLocked && <LockScreen />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
