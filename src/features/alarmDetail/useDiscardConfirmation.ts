import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useRuntime } from '~/hooks/useRuntime';

const DISCARD_CONFIRMATION = {
  title: 'Discard your changes?',
  message: 'The alarm stays as it was.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
};

/** Asks before the screen closes with unsaved changes. Returns a function that closes it without asking. */
export function useDiscardConfirmation(hasChanges: boolean): () => void {
  const { dialog } = useRuntime().services;
  const navigation = useNavigation();
  const isClosingRef = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    if (isClosingRef.current || (await dialog.confirm(DISCARD_CONFIRMATION))) {
      navigation.dispatch(data.action);
    }
  });

  return function closeScreen() {
    // The user may have left while a save was in progress.
    if (!navigation.isFocused()) return;
    isClosingRef.current = true;
    navigation.goBack();
  };
}
