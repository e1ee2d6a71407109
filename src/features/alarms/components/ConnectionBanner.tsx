import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Banner } from '~/components/Banner';
import { useServerRetry } from '~/features/connections/useServerRetry';
import { useHasConnections } from '~/hooks/useHasConnections';
import { useRuntime } from '~/hooks/useRuntime';

export function ConnectionBanner(): ReactElement | null {
  const runtime = useRuntime();
  const navigation = useNavigation();
  const needsReconnection = useStore(
    runtime.connectionStore,
    (state) => state.needsReconnection,
  );
  const hasConnections = useHasConnections();
  const serverStatus = useStore(
    runtime.syncStore,
    (state) => state.serverStatus,
  );
  const retryAction = useServerRetry();

  if (needsReconnection) {
    return (
      <Banner
        tone="warning"
        icon="unlink"
        title="Assistants disconnected"
        message="They can't set alarms."
        action={{
          label: 'Reconnect',
          onPress: () => navigation.navigate('Connections'),
        }}
      />
    );
  }

  // Without a connection, nothing that the user does depends on the server.
  if (serverStatus !== 'unreachable' || !hasConnections) return null;

  return (
    <Banner
      tone="warning"
      icon="cloud-offline"
      title="Can't reach the server"
      message="Your alarms still ring. New ones from assistants wait."
      action={retryAction}
    />
  );
}
