import { Alert } from 'react-native';

import type { Dialog } from '~/services/dialog';

export function createDeviceDialog(): Dialog {
  return {
    confirm: ({ title, message, confirmLabel, cancelLabel }) =>
      new Promise((resolve) => {
        const handleCancel = (): void => resolve(false);
        const handleConfirm = (): void => resolve(true);
        Alert.alert(
          title,
          message,
          [
            { text: cancelLabel, style: 'cancel', onPress: handleCancel },
            {
              text: confirmLabel,
              style: 'destructive',
              onPress: handleConfirm,
            },
          ],
          { cancelable: true, onDismiss: handleCancel },
        );
      }),
  };
}
