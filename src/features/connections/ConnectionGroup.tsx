import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useStore } from 'zustand';

import { ListGroup } from '~/components/ListGroup';
import { ListRow } from '~/components/ListRow';
import { Notice } from '~/components/Notice';
import { ConnectionRow } from '~/features/connections/ConnectionRow';
import { useRuntime } from '~/hooks/useRuntime';
import { useColors } from '~/theme';

/** The connected assistants, or the reason that there are none. */
export function ConnectionGroup(): ReactElement {
  const colors = useColors();
  const { connectionStore, syncStore } = useRuntime();
  const { connections, needsReconnection } = useStore(connectionStore);
  const isLoading = useStore(
    syncStore,
    (state) => state.serverStatus === 'unknown',
  );

  if (connections.length > 0) {
    return (
      <ListGroup>
        {connections.map((connection) => (
          <ConnectionRow key={connection.id} connection={connection} />
        ))}
      </ListGroup>
    );
  }
  if (needsReconnection) {
    return (
      <Notice
        tone="warning"
        icon="link"
        title="Reconnect your assistants"
        message="Connections end when Bellwren is reinstalled or restored from a backup. Connect each assistant again below."
      />
    );
  }
  return (
    <ListGroup>
      {isLoading ? (
        <ListRow
          icon="sparkles-outline"
          title="Loading your assistants"
          titleVariant="bodyStrong"
          subtitle="This only takes a moment."
          trailing={<ActivityIndicator color={colors.accent} />}
        />
      ) : (
        <ListRow
          icon="sparkles-outline"
          title="No assistants yet"
          titleVariant="bodyStrong"
          subtitle="Connect one below, then ask it for an alarm."
        />
      )}
    </ListGroup>
  );
}
