import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetFooter,
  type BottomSheetFooterProps,
  BottomSheetModal,
} from '@gorhom/bottom-sheet';
import { type ReactElement, useCallback, useEffect, useRef } from 'react';
import { BackHandler, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CreateButton } from '~/features/alarmRequest/CreateButton';
import { ModalContainer } from '~/features/alarmRequest/ModalContainer';
import {
  RequestForm,
  type RequestFormProps,
} from '~/features/alarmRequest/RequestForm';
import { createThemedStyles, radius, spacing } from '~/theme';

type Props = RequestFormProps & { onCreate: () => void; onClose: () => void };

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
  const windowHeight = useWindowDimensions().height;
  const { draftStore } = formProps;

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

  const renderFooter = useCallback(
    (props: BottomSheetFooterProps) => (
      <BottomSheetFooter {...props}>
        <CreateButton draftStore={draftStore} onCreate={onCreate} />
      </BottomSheetFooter>
    ),
    [draftStore, onCreate],
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      // By default, VoiceOver reads the whole sheet as one element.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      topInset={topInset}
      maxDynamicContentSize={windowHeight - topInset}
      keyboardBlurBehavior="restore"
      enableBlurKeyboardOnGesture
      containerComponent={ModalContainer}
      backdropComponent={renderBackdrop}
      footerComponent={renderFooter}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
      onDismiss={onClose}
    >
      <RequestForm {...formProps} />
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
