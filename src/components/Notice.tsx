import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '~/components/AppText';
import { Chip } from '~/components/Chip';
import { Icon, type IconName } from '~/components/Icon';
import type { Action } from '~/components/TextButton';
import { createThemedStyles, radius, spacing, TONES, useColors } from '~/theme';

const TONE_ICONS = {
  accent: 'checkmark-circle',
  error: 'alert-circle',
  neutral: 'information-circle',
  warning: 'warning',
} as const;

export type NoticeProps = {
  tone: keyof typeof TONE_ICONS;
  title: string;
  message?: string;
  icon?: IconName;
  actions?: Action[];
};

export function Notice({
  tone,
  title,
  message,
  icon = TONE_ICONS[tone],
  actions = [],
}: NoticeProps): ReactElement {
  const colors = useColors();
  const styles = useStyles();
  const { foreground, background } = TONES[tone];

  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={20} color={foreground} />
      <View style={styles.body}>
        <View accessible aria-live="polite">
          <AppText variant="calloutStrong" color={foreground}>
            {title}
          </AppText>
          {message ? (
            <AppText variant="callout" color={foreground}>
              {message}
            </AppText>
          ) : null}
        </View>
        {actions.length > 0 && (
          <View style={styles.actions}>
            {actions.map((action) => (
              <Chip
                key={action.label}
                {...action}
                tone={tone}
                style={styles.action}
              />
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  notice: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
  },
  body: { flex: 1, gap: spacing.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { backgroundColor: colors.surface },
}));
