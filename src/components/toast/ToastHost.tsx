import type { ReactElement } from 'react';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';

import type { ToastContent } from '~/components/toast/showToast';
import { ToastCard } from '~/components/toast/ToastCard';
import { useBottomPadding } from '~/hooks/useBottomPadding';
import { useReduceMotion } from '~/hooks/useReduceMotion';
import { FADE_DURATION_MS } from '~/theme';

/** Keeps the request bar and a screen's footer button uncovered. */
const FOOTER_CLEARANCE = 72;

const toastConfig: ToastConfig = {
  // The library keeps a hidden toast mounted, where screen readers would still find it.
  card: ({ isVisible, props, hide }: ToastConfigParams<ToastContent>) =>
    isVisible && <ToastCard {...props} onDismiss={hide} />,
};

export function ToastHost(): ReactElement {
  const bottomPadding = useBottomPadding();
  const duration = useReduceMotion() ? 0 : FADE_DURATION_MS;

  return (
    <Toast
      config={toastConfig}
      type="card"
      position="bottom"
      bottomOffset={bottomPadding + FOOTER_CLEARANCE}
      animationConfig={{ type: 'timing', duration }}
    />
  );
}
