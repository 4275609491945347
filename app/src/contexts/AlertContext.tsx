import {toIsoTime} from '@safety/core';
import {
  type FC,
  type PropsWithChildren,
  createContext,
  useContext,
  useState,
} from 'react';
import {Layer} from 'src/components/modals/Layer';
import {AlertScreen} from 'src/navigation/screens/alert/AlertScreen';
import {alertMarkedSeen, selectUnseenAlerts} from 'src/redux/alertsSlice';
import {useAppSelector} from 'src/redux/hooks';
import {takeDown} from 'src/sync/ring';

import {useAccount} from './RuntimeContext';

const AlertContext = createContext<(alertId: string) => void>(() => {});

export const useOpenAlert = (): ((alertId: string) => void) =>
  useContext(AlertContext);

/** Shows unseen alerts over everything, one after another, until each is marked. */
export const AlertProvider: FC<PropsWithChildren> = ({children}) => {
  const account = useAccount();
  const {store, clock} = account;
  const [openedId, setOpenedId] = useState<string | null>(null);
  const unseen = useAppSelector(selectUnseenAlerts);
  const opened = useAppSelector(({alerts}) =>
    openedId ? alerts.byId[openedId] : undefined,
  );
  const alert = opened ?? unseen[0];

  const dismiss = (id: string) => {
    store.dispatch(alertMarkedSeen({id, at: toIsoTime(clock.now())}));
    void store.save('alerts');
    takeDown(account, id);
    setOpenedId(null);
  };

  return (
    <AlertContext value={setOpenedId}>
      <Layer
        onBack={() => setOpenedId(null)}
        overlay={
          alert && (
            <AlertScreen
              key={alert.id}
              alert={alert}
              othersWaiting={unseen.filter(({id}) => id !== alert.id).length}
              onDismiss={() => dismiss(alert.id)}
            />
          )
        }>
        {children}
      </Layer>
    </AlertContext>
  );
};
