import { useRef } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 600;

/** Returns a function that runs `action` unless the previous call was a moment ago, so that a double tap acts once. */
export function useTapGuard(): (action: () => unknown) => void {
  const lastTapTimeRef = useRef(-Infinity);
  return (action) => {
    const tapTime = performance.now();
    if (tapTime - lastTapTimeRef.current < DOUBLE_TAP_INTERVAL_MS) return;
    lastTapTimeRef.current = tapTime;
    action();
  };
}
