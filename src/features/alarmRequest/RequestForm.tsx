import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { type ReactElement, type RefObject, useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { TextInput } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { CreateNotice } from '~/features/alarmRequest/CreateNotice';
import { ExampleRequests } from '~/features/alarmRequest/ExampleRequests';
import { ListeningStatus } from '~/features/alarmRequest/ListeningStatus';
import { PickTimeButton } from '~/features/alarmRequest/PickTimeButton';
import { ProposalEditor } from '~/features/alarmRequest/ProposalEditor';
import { RejectionNotice } from '~/features/alarmRequest/RejectionNotice';
import type { DraftStore } from '~/features/alarmRequest/requestDraft';
import { RequestField } from '~/features/alarmRequest/RequestField';
import { SpeechNotice } from '~/features/alarmRequest/SpeechNotice';
import { useParsedDraft } from '~/features/alarmRequest/useParsedDraft';
import {
  type InputMode,
  useRequestInput,
} from '~/features/alarmRequest/useRequestInput';
import { spacing } from '~/theme';

/** The height of a typical proposal, so that the field does not move as one appears. */
export const MIN_FORM_HEIGHT = 406;

export type RequestFormProps = {
  draftStore: DraftStore;
  initialMode: InputMode;
  inputRef: RefObject<TextInput | null>;
  onHeightChange: (height: number) => void;
  onListeningChange?: (isListening: boolean) => void;
};

export function RequestForm({
  draftStore,
  initialMode,
  inputRef,
  onHeightChange,
  onListeningChange,
}: RequestFormProps): ReactElement {
  const text = useStore(draftStore, (draft) => draft.text);
  const parsedDraft = useParsedDraft(draftStore);
  const { isListening, speechError, startListening, stopListening, enterText } =
    useRequestInput(draftStore, initialMode);
  const isEmpty = text.trim() === '';
  // An unfinished transcript is not an error.
  const rejectionReason =
    parsedDraft.settings || isListening ? null : parsedDraft.reason;

  useEffect(() => {
    if (!isListening) return;
    Keyboard.dismiss();
    onListeningChange?.(true);
    return () => onListeningChange?.(false);
  }, [isListening, onListeningChange]);

  function switchToTyping(): void {
    enterText(text);
    inputRef.current?.focus();
  }

  return (
    <BottomSheetScrollView keyboardShouldPersistTaps="handled">
      <View
        style={styles.form}
        onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
      >
        <RequestField
          inputRef={inputRef}
          text={text}
          isListening={isListening}
          onChangeText={enterText}
          onMicrophonePress={isListening ? stopListening : startListening}
        />
        {isListening && <ListeningStatus isExpanded={!parsedDraft.settings} />}
        {speechError && (
          <SpeechNotice
            error={speechError}
            onRetry={startListening}
            onType={switchToTyping}
          />
        )}
        <CreateNotice draftStore={draftStore} />
        {parsedDraft.settings && (
          <ProposalEditor draftStore={draftStore} {...parsedDraft} />
        )}
        {rejectionReason && !isEmpty && (
          <RejectionNotice reason={rejectionReason} />
        )}
        {rejectionReason && isEmpty && !speechError && (
          <ExampleRequests onSelect={enterText} />
        )}
        {rejectionReason === 'no_time' && (
          <PickTimeButton text={text} onChangeText={enterText} />
        )}
      </View>
    </BottomSheetScrollView>
  );
}

const styles = StyleSheet.create({
  form: {
    minHeight: MIN_FORM_HEIGHT,
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
});
