import type { ReactElement } from 'react';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';

import type { ToastContent } from '~/components/toast/showToast';
import { ToastCard } from '~/components/toast/ToastCard';
import { useBottomPadding } from '~/hooks/useBottomPadding';

/** Keeps the request bar and a screen's footer button uncovered. */
const FOOTER_CLEARANCE = 68;

const toastConfig: ToastConfig = {
  // The library keeps a hidden toast mounted, where screen readers would still find it.
  card: ({ isVisible, props, hide }: ToastConfigParams<ToastContent>) =>
    isVisible && <ToastCard {...props} onDismiss={hide} />,
};

export function ToastHost(): ReactElement {
  const bottomPadding = useBottomPadding();

  return (
    <Toast
      config={toastConfig}
      type="card"
      position="bottom"
      bottomOffset={bottomPadding + FOOTER_CLEARANCE}
      // The card animates itself, because the library uses the JavaScript thread on Android.
      animationConfig={{ type: 'timing', duration: 0 }}
    />
  );
}
