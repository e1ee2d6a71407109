import type { ReactElement } from 'react';
import { View } from 'react-native';

import { KIND_APPEARANCE } from '~/components/alarmAppearance';
import { AppText } from '~/components/AppText';
import { Icon } from '~/components/Icon';
import { PressableOpacity } from '~/components/PressableOpacity';
import type { AlarmKind } from '~/domain/alarm';
import { createThemedStyles, radius, spacing, TONES, useColors } from '~/theme';

type Props = {
  kind: AlarmKind;
  isSelected: boolean;
  isFullWidth: boolean;
  onPress: () => void;
};

export function KindOption({
  kind,
  isSelected,
  isFullWidth,
  onPress,
}: Props): ReactElement {
  const colors = useColors();
  const styles = useStyles();
  const { name, instrument, icon } = KIND_APPEARANCE[kind];
  const { foreground, background } = TONES[kind];

  return (
    <PressableOpacity
      role="radio"
      aria-label={`${name}, ${instrument}`}
      aria-checked={isSelected}
      accessibilityHint="Plays a preview of the sound"
      onPress={onPress}
      style={[
        styles.option,
        isFullWidth ? styles.fullWidth : styles.column,
        isSelected && {
          borderColor: colors[foreground],
          backgroundColor: colors[background],
        },
      ]}
    >
      <Icon name={icon} color={foreground} />
      <View>
        <AppText variant="calloutStrong" isCentered={!isFullWidth}>
          {name}
        </AppText>
        <AppText
          variant="caption"
          color="onSurfaceVariant"
          isCentered={!isFullWidth}
        >
          {instrument}
        </AppText>
      </View>
      {isSelected && (
        <View style={styles.previewIcon}>
          <Icon name="volume-medium" size={16} color={foreground} />
        </View>
      )}
    </PressableOpacity>
  );
}

const useStyles = createThemedStyles((colors) => ({
  option: {
    alignItems: 'center',
    paddingVertical: 10,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  column: { flex: 1, gap: 2 },
  fullWidth: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  previewIcon: { position: 'absolute', top: 6, right: spacing.sm },
}));
