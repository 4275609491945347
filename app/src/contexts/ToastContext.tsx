import {
  type FC,
  type PropsWithChildren,
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
} from 'react';
import {AccessibilityInfo} from 'react-native';
import {Toast} from 'src/components/indicators/Toast';

const SHOWN_MS = 3500;

const ToastContext = createContext<(message: string) => void>(() => {});

/** For confirmations. Errors stay beside what caused them. */
export const useToast = (): ((message: string) => void) =>
  useContext(ToastContext);

export const ToastProvider: FC<PropsWithChildren> = ({children}) => {
  const [toast, setToast] = useState<{message: string} | null>(null);
  const show = useCallback((message: string) => setToast({message}), []);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={show}>
      {children}
      {toast && <Toast message={toast.message} />}
    </ToastContext>
  );
};
