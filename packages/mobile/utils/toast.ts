import Toast from 'react-native-toast-message';

import { translateError } from './translateError';

export type ToastType = 'success' | 'error' | 'info';

export interface ToastAction {
  label: string;
  onPress: () => void;
}

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 6000;

export function showToast(
  message: string,
  type: ToastType = 'success',
  action?: ToastAction,
): void {
  Toast.show({
    type,
    text1: message,
    visibilityTime: action || type === 'error' ? LONG_DURATION_MS : SHORT_DURATION_MS,
    props: { action },
  });
}

export function showErrorToast(error: unknown): void {
  showToast(translateError(error), 'error');
}
