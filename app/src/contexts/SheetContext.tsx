import {
  type ComponentType,
  type FC,
  type PropsWithChildren,
  type ReactElement,
  createContext,
  useContext,
  useMemo,
  useState,
} from 'react';
import {Keyboard} from 'react-native';
import {Layer} from 'src/components/modals/Layer';
import {SheetHost} from 'src/components/sheets/SheetHost';

type Sheets = {
  openSheet<Props extends object>(
    Sheet: ComponentType<Props>,
    props: Props,
  ): void;
  closeSheet(): void;
  /** A pinned sheet holds typed text, so a stray swipe does not close it. */
  setPinned(isPinned: boolean): void;
};

const SheetContext = createContext<Sheets | null>(null);

export const useSheets = (): Sheets => {
  const sheets = useContext(SheetContext);
  if (!sheets) throw new Error('useSheets needs a SheetProvider');
  return sheets;
};

export const SheetProvider: FC<PropsWithChildren> = ({children}) => {
  const [open, setOpen] = useState<{content: ReactElement; key: number}>();
  const [isPinned, setPinned] = useState(false);

  const sheets = useMemo<Sheets>(
    () => ({
      setPinned,
      openSheet: (Sheet, props) =>
        setOpen(last => ({
          content: <Sheet {...props} />,
          key: (last?.key ?? 0) + 1,
        })),
      // At once, with no slide, so that the result of a tap is not covered.
      closeSheet() {
        Keyboard.dismiss();
        setOpen(undefined);
      },
    }),
    [],
  );

  return (
    <SheetContext value={sheets}>
      <Layer
        onBack={() => isPinned || sheets.closeSheet()}
        overlay={
          open && (
            <SheetHost
              key={open.key}
              isPinned={isPinned}
              onClose={sheets.closeSheet}>
              {open.content}
            </SheetHost>
          )
        }>
        {children}
      </Layer>
    </SheetContext>
  );
};
