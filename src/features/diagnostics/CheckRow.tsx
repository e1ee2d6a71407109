import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '~/components/AppText';
import { Chip } from '~/components/Chip';
import { Icon } from '~/components/Icon';
import type {
  DiagnosticCheck,
  FixAction,
} from '~/features/diagnostics/diagnosticCheck';
import { spacing, useColors } from '~/theme';

const ICON_SIZE = 24;

const STATUS_ICONS = {
  passed: { name: 'checkmark-circle', color: 'accent' },
  failed: { name: 'alert-circle', color: 'error' },
  warning: { name: 'warning', color: 'warning' },
  info: { name: 'information-circle', color: 'onSurfaceVariant' },
} as const;

type Props = { check: DiagnosticCheck; onFix: (action: FixAction) => void };

export function CheckRow({ check, onFix }: Props): ReactElement {
  const { status, title, detail, fix } = check;
  const colors = useColors();

  return (
    <View style={styles.row}>
      {status === 'running' ? (
        <ActivityIndicator color={colors.accent} style={styles.spinner} />
      ) : (
        <Icon {...STATUS_ICONS[status]} size={ICON_SIZE} />
      )}
      <View style={styles.body}>
        <View accessible>
          <AppText
            variant={
              status === 'failed' || status === 'warning'
                ? 'bodyStrong'
                : 'body'
            }
          >
            {title}
          </AppText>
          <AppText variant="caption" color="onSurfaceVariant">
            {detail}
          </AppText>
        </View>
        {fix && (
          <Chip
            label={fix.label}
            accessibilityHint={title}
            tone="accent"
            onPress={() => onFix(fix.action)}
            style={styles.fix}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  spinner: { width: ICON_SIZE, height: ICON_SIZE },
  body: { flex: 1, gap: spacing.sm },
  fix: { alignSelf: 'flex-start' },
});
