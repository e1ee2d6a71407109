import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import type { Action } from '~/components/TextButton';

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 8000;

export type ToastContent = {
  message: string;
  type?: 'success' | 'error' | 'info';
  action?: Action;
};

/** Replaces the visible toast and announces its message to screen readers. */
export function showToast(content: ToastContent): void {
  const needsMoreTime =
    content.action !== undefined || content.type === 'error';
  Toast.show({
    props: content,
    visibilityTime: needsMoreTime ? LONG_DURATION_MS : SHORT_DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(content.message);
}
