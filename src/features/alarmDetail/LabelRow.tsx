import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';

import { AppText } from '~/components/AppText';
import { MAX_LABEL_LENGTH } from '~/domain/alarm';
import {
  createThemedStyles,
  getMaxFontScale,
  spacing,
  typography,
  useColors,
} from '~/theme';

const MIN_LENGTH_FOR_COUNTER = MAX_LABEL_LENGTH - 10;

type Props = { label: string; onChange: (label: string) => void };

export function LabelRow({ label, onChange }: Props): ReactElement {
  const colors = useColors();
  const styles = useStyles();
  const codePointCount = [...label].length;

  return (
    <View>
      <View style={styles.row}>
        <AppText aria-hidden style={styles.title}>
          Label
        </AppText>
        <TextInput
          aria-label="Label"
          value={label}
          onChangeText={onChange}
          // `maxLength` counts UTF-16 code units, and the limit counts code points.
          maxLength={MAX_LABEL_LENGTH + label.length - codePointCount}
          multiline
          scrollEnabled={false}
          returnKeyType="done"
          submitBehavior="blurAndSubmit"
          placeholder="Add a label"
          placeholderTextColor={colors.onSurfaceVariant}
          cursorColor={colors.accent}
          maxFontSizeMultiplier={getMaxFontScale(typography.body.fontSize)}
          style={styles.input}
        />
      </View>
      {codePointCount >= MIN_LENGTH_FOR_COUNTER && (
        <AppText
          variant="caption"
          color="onSurfaceVariant"
          style={styles.counter}
        >{`${codePointCount} of ${MAX_LABEL_LENGTH} characters`}</AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  title: { paddingVertical: spacing.lg, paddingLeft: spacing.lg },
  input: {
    ...typography.body,
    flex: 1,
    padding: spacing.lg,
    textAlign: 'right',
    color: colors.onSurface,
  },
  counter: {
    marginTop: -spacing.md,
    paddingBottom: spacing.md,
    paddingHorizontal: spacing.lg,
    textAlign: 'right',
  },
}));
