import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import { useReserveBarHeight } from './useToast';

/** Returns the `onLayout` handler of a bottom bar. Toasts stay above that bar while its screen is focused. */
export function useToastClearance(): (event: LayoutChangeEvent) => void {
  const reserveBarHeight = useReserveBarHeight();
  const [height, setHeight] = useState(0);
  useFocusEffect(useCallback(() => reserveBarHeight(height), [reserveBarHeight, height]));
  return ({ nativeEvent }) => setHeight(nativeEvent.layout.height);
}
