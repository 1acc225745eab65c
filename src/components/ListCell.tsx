import { useLayoutEffect, useRef, type ReactElement, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

interface ListCellProps extends ViewProps {
  index: number;
  ref?: Ref<View>;
}

/**
 * A FlashList cell that drops layout events for an `index` that it no longer shows. FlashList throws on such an event
 * once the list has shrunk: https://github.com/Shopify/flash-list/issues/2291
 */
export function ListCell({ index, onLayout, ...viewProps }: ListCellProps): ReactElement {
  const shownIndexRef = useRef<number | null>(null);

  useLayoutEffect(() => {
    shownIndexRef.current = index;
    return () => {
      shownIndexRef.current = null;
    };
  }, [index]);

  return <View {...viewProps} onLayout={(event) => shownIndexRef.current === index && onLayout?.(event)} />;
}
