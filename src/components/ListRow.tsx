import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '~/components/AppText';
import { Icon, type IconName } from '~/components/Icon';
import { PressableOpacity } from '~/components/PressableOpacity';
import { useIsFontEnlarged } from '~/hooks/useIsFontEnlarged';
import { type ColorRole, spacing, type TextVariant } from '~/theme';

type Props = {
  title: string;
  titleVariant?: TextVariant;
  subtitle?: string;
  value?: string;
  icon?: IconName;
  iconColor?: ColorRole;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  onPress?: () => void;
};

export function ListRow({
  title,
  titleVariant = 'body',
  subtitle,
  value,
  icon,
  iconColor = 'accent',
  trailing,
  onPress,
}: Props): ReactElement {
  const isFontEnlarged = useIsFontEnlarged();
  const valueText = value ? (
    <AppText variant="callout" color="onSurfaceVariant">
      {value}
    </AppText>
  ) : null;

  const content = (
    <>
      {icon && <Icon name={icon} color={iconColor} />}
      <View style={styles.text}>
        <AppText variant={titleVariant}>{title}</AppText>
        {subtitle ? (
          <AppText variant="caption" color="onSurfaceVariant">
            {subtitle}
          </AppText>
        ) : null}
        {isFontEnlarged && valueText}
      </View>
      {!isFontEnlarged && valueText}
      {trailing ??
        (onPress && (
          <Icon name="chevron-forward" size={18} color="onSurfaceVariant" />
        ))}
    </>
  );

  return onPress ? (
    <PressableOpacity onPress={() => onPress()} style={styles.row}>
      {content}
    </PressableOpacity>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
});
