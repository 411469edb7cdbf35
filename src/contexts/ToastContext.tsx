import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Toast, type ToastContent } from '../components/ui/Toast';
import { createRequiredContext } from './createRequiredContext';

const TOAST_DURATION_MS = 4000;

type ShowToast = (message: string, tone?: ToastContent['tone']) => void;

const [ToastContext, useShowToast] = createRequiredContext<ShowToast>('ToastContext');

export { useShowToast };

export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<ToastContent | null>(null);

  const showToast = useCallback<ShowToast>((message, tone = 'success') => {
    setToast({ message, tone });
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const timerId = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timerId);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && <Toast {...toast} />}
    </ToastContext>
  );
}
