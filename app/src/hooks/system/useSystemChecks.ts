import {useEffect, useState} from 'react';
import {useRuntime} from 'src/contexts/RuntimeContext';
import {readSystemChecks} from 'src/services/systemChecks';
import type {SystemCheck} from 'src/services/types';

/** Read again on each return, since people change them in the system's settings. */
export const useSystemChecks = (): SystemCheck[] => {
  const {lifecycle} = useRuntime().services;
  const [checks, setChecks] = useState<SystemCheck[]>([]);
  useEffect(() => {
    const read = () => void readSystemChecks().then(setChecks, () => {});
    read();
    return lifecycle.onForegroundChange(read);
  }, [lifecycle]);
  return checks;
};
