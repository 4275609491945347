import {
  type FC,
  type PropsWithChildren,
  createContext,
  useCallback,
  useContext,
  useState,
} from 'react';
import {Dialog, type Question} from 'src/components/modals/Dialog';
import {Layer} from 'src/components/modals/Layer';

type Confirm = (question: Question) => Promise<boolean>;

const DialogContext = createContext<Confirm>(async () => false);

export const useConfirm = (): Confirm => useContext(DialogContext);

export const DialogProvider: FC<PropsWithChildren> = ({children}) => {
  const [asked, setAsked] = useState<{
    question: Question;
    resolve(isConfirmed: boolean): void;
  } | null>(null);

  const confirm = useCallback<Confirm>(
    question => new Promise(resolve => setAsked({question, resolve})),
    [],
  );
  const answer = (isConfirmed: boolean) => {
    asked?.resolve(isConfirmed);
    setAsked(null);
  };

  return (
    <DialogContext value={confirm}>
      <Layer
        onBack={() => answer(false)}
        overlay={asked && <Dialog {...asked.question} onAnswer={answer} />}>
        {children}
      </Layer>
    </DialogContext>
  );
};
