import {useSyncExternalStore} from 'react';
import {useRuntime} from 'src/contexts/RuntimeContext';
import type {DeviceState} from 'src/redux/deviceStore';

export const useDeviceSelector = <Value>(
  select: (state: DeviceState) => Value,
): Value => {
  const {device} = useRuntime();
  return useSyncExternalStore(device.subscribe, () =>
    select(device.getState()),
  );
};
