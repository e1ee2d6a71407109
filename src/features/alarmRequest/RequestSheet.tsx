import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
} from '@gorhom/bottom-sheet';
import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { BackHandler } from 'react-native';
import type { TextInput } from 'react-native-gesture-handler';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import { useHiddenBackground } from '~/components/BackgroundContent';
import { CreateButton } from '~/features/alarmRequest/CreateButton';
import { ModalContainer } from '~/features/alarmRequest/ModalContainer';
import {
  MIN_FORM_HEIGHT,
  RequestForm,
  type RequestFormProps,
} from '~/features/alarmRequest/RequestForm';
import { useBottomPadding } from '~/hooks/useBottomPadding';
import { createThemedStyles, radius, spacing } from '~/theme';

const ANIMATION_CONFIG = { duration: 250 };
const HANDLE_AND_BUTTON_HEIGHT = 85;

type Props = Omit<RequestFormProps, 'inputRef' | 'onHeightChange'> & {
  onCreate: () => void;
  onClose: () => void;
};

function renderBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel="Close"
      accessibilityHint="Keeps your request for later"
    />
  );
}

/** It is open while mounted. */
export function RequestSheet({
  onCreate,
  onClose,
  ...formProps
}: Props): ReactElement {
  const styles = useStyles();
  const modalRef = useRef<BottomSheetModal>(null);
  const topInset = useSafeAreaInsets().top + spacing.sm;
  const { draftStore, initialMode } = formProps;
  const inputRef = useRef<TextInput>(null);
  const [hasOpened, setHasOpened] = useState(false);
  const [formHeight, setFormHeight] = useState(MIN_FORM_HEIGHT);
  const height = Math.min(
    formHeight + HANDLE_AND_BUTTON_HEIGHT + useBottomPadding(),
    useSafeAreaFrame().height - topInset,
  );
  const snapPoints = useMemo(() => [height], [height]);

  useHiddenBackground();

  useEffect(() => {
    modalRef.current?.present();
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        modalRef.current?.dismiss();
        return true;
      },
    );
    return () => subscription.remove();
  }, []);

  // `autoFocus` would focus the field while it is still off screen.
  useEffect(() => {
    if (hasOpened && initialMode === 'keyboard') inputRef.current?.focus();
  }, [hasOpened, initialMode]);

  return (
    <BottomSheetModal
      ref={modalRef}
      // By default, VoiceOver reads the whole sheet as one element.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      animationConfigs={ANIMATION_CONFIG}
      topInset={topInset}
      // Dynamic sizing measures only the scroll view, and not the button below it.
      enableDynamicSizing={false}
      snapPoints={snapPoints}
      keyboardBlurBehavior="restore"
      enableBlurKeyboardOnGesture
      containerComponent={ModalContainer}
      backdropComponent={renderBackdrop}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
      onChange={(index) => setHasOpened(index >= 0)}
      onDismiss={onClose}
    >
      <RequestForm
        {...formProps}
        inputRef={inputRef}
        onHeightChange={setFormHeight}
      />
      <CreateButton draftStore={draftStore} onCreate={onCreate} />
    </BottomSheetModal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  background: {
    marginHorizontal: -1,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.sheet,
    backgroundColor: colors.background,
  },
  handle: { width: 36, height: 5, backgroundColor: colors.outline },
}));
