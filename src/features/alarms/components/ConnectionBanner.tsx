import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Banner } from '~/components/Banner';
import { showToast } from '~/components/toast/showToast';
import { syncWithServer } from '~/features/sync/syncWithServer';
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

  async function retrySync(): Promise<void> {
    await syncWithServer(runtime);
    if (runtime.syncStore.getState().serverStatus === 'unreachable') {
      showToast({
        type: 'info',
        message: 'Still offline. Bellwren keeps trying.',
      });
    }
  }

  if (needsReconnection) {
    return (
      <Banner
        tone="warning"
        icon="unlink"
        title="Assistants disconnected"
        message="Connect again so they can set alarms."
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
      message="Set alarms still ring. Assistants' requests will wait."
      action={{ label: 'Try again', onPress: retrySync }}
    />
  );
}
