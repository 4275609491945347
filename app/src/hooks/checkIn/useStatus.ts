import {type Status, type StatusFacts, deriveStatus} from '@safety/core';
import {useClockValue} from 'src/hooks/system/useClockValue';

export const useStatus = (facts: StatusFacts): Status =>
  useClockValue(now => deriveStatus(facts, now));
