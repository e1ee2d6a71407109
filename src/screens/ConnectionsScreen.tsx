import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '~/components/AppText';
import { Button } from '~/components/Button';
import { Card } from '~/components/Card';
import { Screen } from '~/components/Screen';
import { Section } from '~/components/Section';
import { ConnectionGroup } from '~/features/connections/ConnectionGroup';
import { ConnectorAddress } from '~/features/connections/ConnectorAddress';
import { ServerRetryNotice } from '~/features/connections/ServerRetryNotice';
import { syncWithServer } from '~/features/sync/syncWithServer';
import { useRuntime } from '~/hooks/useRuntime';
import type { ScreenProps } from '~/navigation/types';
import { spacing } from '~/theme';

export function ConnectionsScreen({
  navigation,
}: ScreenProps<'Connections'>): ReactElement {
  const runtime = useRuntime();
  const isUnreachable = useStore(
    runtime.syncStore,
    (state) => state.serverStatus === 'unreachable',
  );

  // The server sends no event when only lastSeenAt changes.
  useEffect(() => {
    void syncWithServer(runtime);
  }, [runtime]);

  return (
    <Screen>
      {isUnreachable && (
        <ServerRetryNotice
          tone="warning"
          title="Can't reach the server"
          message="Your alarms still ring. Requests from assistants wait until the connection is back."
        />
      )}
      <ConnectionGroup />
      <Section title="Connect an assistant">
        <Card style={styles.card}>
          <AppText variant="callout" color="onSurfaceVariant">
            Add this address as a connector in your assistant. It will ask for
            your four words.
          </AppText>
          <ConnectorAddress />
          <Button
            label="Show my four words"
            onPress={() => navigation.navigate('Pair')}
          />
          <Button
            label="Open in the assistant"
            variant="secondary"
            trailingIcon="open-outline"
            onPress={() => navigation.navigate('Pair', { openAssistant: true })}
          />
        </Card>
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });
