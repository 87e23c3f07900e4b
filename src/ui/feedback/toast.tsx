import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useContext,
  useEffect,
  useState,
} from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../app-text';
import { Icon } from '../icon';
import { DURATIONS_MS, SHADOWS } from '../theme/tokens';

import { FadeIn } from './fade-in';
import { useAnnouncement } from './use-announcement';

interface ToastProps {
  message: string;
  isError?: boolean;
}

type ShowToast = (toast: ToastProps) => void;

const SUCCESS_TIMEOUT_MS = 2000;
const ERROR_TIMEOUT_MS = 6000;

const ToastContext = createContext<ShowToast | null>(null);

function Toast({ message, isError = false }: ToastProps): ReactElement {
  useAnnouncement(message);
  const insets = useSafeAreaInsets();
  const color = isError ? 'white' : 'background';
  return (
    <View
      className="pointer-events-none absolute inset-x-margin mb-20 items-center"
      style={{ bottom: insets.bottom }}
    >
      <FadeIn durationMs={DURATIONS_MS.toast}>
        <View
          role="alert"
          className={`flex-row items-center gap-2 rounded-hero px-margin py-3 ${isError ? 'bg-destructiveFill' : 'bg-text'}`}
          style={{ boxShadow: SHADOWS.overlay }}
        >
          <Icon name={isError ? 'warning' : 'check'} color={color} />
          <AppText variant="bodyStrong" color={color} className="shrink">
            {message}
          </AppText>
        </View>
      </FadeIn>
    </View>
  );
}

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const [toast, setToast] = useState<ToastProps | null>(null);
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(null), toast.isError ? ERROR_TIMEOUT_MS : SUCCESS_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && <Toast {...toast} />}
    </ToastContext>
  );
}

export function useShowToast(): ShowToast {
  const showToast = useContext(ToastContext);
  if (!showToast) throw new Error('useShowToast requires a ToastProvider ancestor');
  return showToast;
}
