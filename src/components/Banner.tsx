import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '~/components/AppText';
import { Icon, type IconName } from '~/components/Icon';
import { type Action, TextButton } from '~/components/TextButton';
import { useCompactWindow } from '~/hooks/useCompactWindow';
import { useIsFontEnlarged } from '~/hooks/useIsFontEnlarged';
import { radius, spacing, type Tone, TONES, useColors } from '~/theme';

type Props = {
  tone: Tone;
  icon: IconName;
  title: string;
  message?: string;
  action: Action;
};

/** A one-row alternative to `Notice` for screens with little vertical space. */
export function Banner({
  tone,
  icon,
  title,
  message,
  action,
}: Props): ReactElement {
  const colors = useColors();
  const isFontEnlarged = useIsFontEnlarged();
  const isCompact = useCompactWindow();
  const { foreground, background } = TONES[tone];

  return (
    <View
      style={[
        styles.banner,
        isFontEnlarged ? styles.column : styles.row,
        { backgroundColor: colors[background] },
      ]}
    >
      {!isFontEnlarged && !isCompact && <Icon name={icon} color={foreground} />}
      <View
        accessible
        aria-live="polite"
        style={isFontEnlarged ? styles.columnText : styles.rowText}
      >
        <AppText variant="label">{title}</AppText>
        {message ? (
          <AppText variant="caption" color="onSurfaceVariant">
            {message}
          </AppText>
        ) : null}
      </View>
      <TextButton {...action} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: 52,
    marginBottom: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.card,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  rowText: { flex: 1, paddingVertical: 10 },
  column: {
    alignItems: 'flex-start',
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  columnText: { alignSelf: 'stretch' },
});
