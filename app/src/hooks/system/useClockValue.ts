import {useContext, useSyncExternalStore} from 'react';
import {useRuntime} from 'src/contexts/RuntimeContext';
import {VisibilityContext} from 'src/contexts/VisibilityContext';

const neverTicks = () => () => {};

/**
 * A value that depends on the server's time, to the second at the finest. The
 * component redraws only when it changes, and never while its screen is hidden.
 */
export const useClockValue = <Value extends string | number | boolean | null>(
  select: (now: number) => Value,
): Value => {
  const {clock} = useRuntime();
  const isVisible = useContext(VisibilityContext);
  return useSyncExternalStore(isVisible ? clock.onTick : neverTicks, () =>
    select(clock.now()),
  );
};
