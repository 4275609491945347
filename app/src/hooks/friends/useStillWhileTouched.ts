import {useEffect, useRef, useState} from 'react';
import type {ScrollViewProps} from 'react-native';

/** Long enough for the tap that a lifted finger completes. */
const RELEASE_MS = 250;

/** Holds a value as it was when a finger came down, until the finger lifts. */
export const useStillWhileTouched = <Value>(
  latest: Value,
): [Value, ScrollViewProps] => {
  const [held, setHeld] = useState<{value: Value} | null>(null);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);

  const hold = () => {
    clearTimeout(timer.current);
    setHeld(current => current ?? {value: latest});
  };
  const release = () => {
    clearTimeout(timer.current);
    timer.current = setTimeout(() => setHeld(null), RELEASE_MS);
  };
  return [
    held ? held.value : latest,
    {
      onTouchStart: hold,
      onTouchMove: hold,
      onPointerDown: hold,
      onScrollBeginDrag: hold,
      onTouchEnd: release,
      onTouchCancel: release,
      onPointerUp: release,
      onPointerLeave: release,
      onScrollEndDrag: release,
    },
  ];
};
