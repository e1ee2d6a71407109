import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { ReactElement, RefObject } from 'react';
import { View } from 'react-native';
import type { TextInput } from 'react-native-gesture-handler';

import { Icon } from '~/components/Icon';
import { IconButton } from '~/components/IconButton';
import { PressableOpacity } from '~/components/PressableOpacity';
import { MAX_REQUEST_LENGTH } from '~/domain/parser/parseAlarmRequest';
import { useCompactWindow } from '~/hooks/useCompactWindow';
import {
  createThemedStyles,
  getMaxFontScale,
  MIN_TOUCH_SIZE,
  radius,
  spacing,
  typography,
  useColors,
} from '~/theme';

type Props = {
  inputRef: RefObject<TextInput | null>;
  text: string;
  isListening: boolean;
  onChangeText: (text: string) => void;
  onMicrophonePress: () => void;
};

export function RequestField({
  inputRef,
  text,
  isListening,
  onChangeText,
  onMicrophonePress,
}: Props): ReactElement {
  const colors = useColors();
  const styles = useStyles();
  const textStyle = useCompactWindow() ? typography.body : typography.bodyLarge;

  return (
    <View style={styles.field}>
      <BottomSheetTextInput
        ref={inputRef}
        aria-label="Alarm request"
        placeholder="When, and what for?"
        placeholderTextColor={colors.onSurfaceVariant}
        cursorColor={colors.accent}
        value={text}
        onChangeText={onChangeText}
        maxLength={MAX_REQUEST_LENGTH}
        maxFontSizeMultiplier={getMaxFontScale(textStyle.fontSize)}
        multiline
        submitBehavior="blurAndSubmit"
        enterKeyHint="done"
        style={[styles.input, textStyle]}
      />
      {text !== '' && !isListening && (
        <PressableOpacity
          aria-label="Clear request"
          onPress={() => onChangeText('')}
          style={styles.clearButton}
        >
          <Icon name="close-circle" size={20} color="onSurfaceVariant" />
        </PressableOpacity>
      )}
      <IconButton
        icon={isListening ? 'stop' : 'mic'}
        tone={isListening ? 'primary' : 'accent'}
        accessibilityLabel={isListening ? 'Stop listening' : 'Start listening'}
        onPress={onMicrophonePress}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    minHeight: 74,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    borderWidth: 1,
    borderColor: colors.accent,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    maxHeight: 160,
    paddingHorizontal: 0,
    paddingTop: 10,
    paddingBottom: 10,
    color: colors.onSurface,
    outlineWidth: 0,
  },
  clearButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
