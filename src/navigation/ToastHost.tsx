import { type ReactElement, useEffect } from 'react';
import Toast from '../components/common/Toast';
import { useToastStore } from '../hooks/useStores';

const TOAST_DURATION_MS = 4000;

export default function ToastHost(): ReactElement | null {
  const toast = useToastStore((state) => state.toast);
  const dismissToast = useToastStore((state) => state.dismissToast);

  useEffect(() => {
    if (!toast) return undefined;
    const timerId = setTimeout(dismissToast, TOAST_DURATION_MS);
    return () => clearTimeout(timerId);
  }, [toast, dismissToast]);

  return toast && <Toast message={toast.message} />;
}
