import { type ReactElement, type ReactNode, useEffect } from 'react';
import { Keyboard, Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { ToastHost } from '~/components/toast/ToastHost';

function ignoreBackPress(): void {}

/** Covers every screen, sheet and dialog, which keep their state. Only unmounting closes it. */
export function WindowOverlay({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  useEffect(() => Keyboard.dismiss(), []);

  const content = (
    <>
      {children}
      <ToastHost />
    </>
  );

  // iOS does not present a Modal while a picker or an alert is presented.
  return Platform.OS === 'ios' ? (
    <FullWindowOverlay>{content}</FullWindowOverlay>
  ) : (
    <Modal
      navigationBarTranslucent
      statusBarTranslucent
      onRequestClose={ignoreBackPress}
    >
      {content}
    </Modal>
  );
}
