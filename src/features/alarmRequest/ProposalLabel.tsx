import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '~/components/Icon';
import { type AlarmKind, MAX_LABEL_LENGTH } from '~/domain/alarm';
import { getDisplayLabel } from '~/domain/scheduleFormat';
import {
  createThemedStyles,
  getMaxFontScale,
  MIN_TOUCH_SIZE,
  radius,
  spacing,
  typography,
  useColors,
} from '~/theme';

const ICON_SIZE = 16;

type Props = {
  label: string;
  kind: AlarmKind;
  onChange: (label: string) => void;
};

export function ProposalLabel({ label, kind, onChange }: Props): ReactElement {
  const colors = useColors();
  const styles = useStyles();

  return (
    <View style={styles.field}>
      <BottomSheetTextInput
        aria-label="Label"
        placeholder={getDisplayLabel({ label: '', kind })}
        placeholderTextColor={colors.onSurfaceVariant}
        cursorColor={colors.accent}
        value={label}
        onChangeText={onChange}
        maxLength={MAX_LABEL_LENGTH}
        maxFontSizeMultiplier={getMaxFontScale(typography.label.fontSize)}
        enterKeyHint="done"
        style={styles.input}
      />
      <View style={styles.icon}>
        <Icon name="pencil" size={ICON_SIZE} color="onSurfaceVariant" />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { flexGrow: 1, flexBasis: 130, justifyContent: 'center' },
  input: {
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: spacing.md + ICON_SIZE + spacing.sm,
    paddingRight: spacing.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
    // No `lineHeight`: it misaligns the text of a single-line input on iOS.
    fontFamily: typography.label.fontFamily,
    fontSize: typography.label.fontSize,
    color: colors.onSurface,
  },
  icon: { position: 'absolute', left: spacing.md, pointerEvents: 'none' },
}));
