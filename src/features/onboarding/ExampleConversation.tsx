import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '~/components/AppText';
import { Card } from '~/components/Card';
import { Icon } from '~/components/Icon';
import { createThemedStyles, radius, spacing } from '~/theme';

const REQUEST = 'Wake me at 7 on weekdays';
const RESPONSE = "Done. It's set on your phone.";

export function ExampleConversation(): ReactElement {
  const styles = useStyles();
  return (
    <Card
      accessible
      aria-label={`For example, you say: ${REQUEST}. Your assistant answers: ${RESPONSE}`}
      style={styles.card}
    >
      <View style={styles.request}>
        <AppText variant="callout">{REQUEST}</AppText>
      </View>
      <View style={styles.response}>
        <Icon name="sparkles" color="accent" />
        <AppText variant="callout" style={styles.responseText}>
          {RESPONSE}
        </AppText>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: spacing.md },
  request: {
    alignSelf: 'flex-end',
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderRadius: radius.card,
    borderBottomRightRadius: spacing.xs,
    backgroundColor: colors.accentContainer,
  },
  response: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  responseText: { flex: 1 },
}));
