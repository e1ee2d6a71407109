import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { AppSwitch } from '~/components/AppSwitch';
import { AppText } from '~/components/AppText';
import { ListGroup } from '~/components/ListGroup';
import { ListRow } from '~/components/ListRow';
import { ReliabilityNotice } from '~/components/ReliabilityNotice';
import { Screen } from '~/components/Screen';
import { Section } from '~/components/Section';
import { DiagnosticsRow } from '~/features/diagnostics/DiagnosticsRow';
import { DataDeletion } from '~/features/settings/DataDeletion';
import { STORAGE_FAILURE_TEXT, useErrorHandler } from '~/hooks/useErrorHandler';
import { useRuntime } from '~/hooks/useRuntime';
import type { ScreenProps } from '~/navigation/types';

export function SettingsScreen({
  navigation,
}: ScreenProps<'Settings'>): ReactElement {
  const { connectionStore, services, settingsStore } = useRuntime();
  const { boringMode, entitlement } = useStore(settingsStore);
  const connectionCount = useStore(
    connectionStore,
    (state) => state.connections.length,
  );
  const handleError = useErrorHandler(STORAGE_FAILURE_TEXT);

  function saveBoringMode(isEnabled: boolean): void {
    try {
      settingsStore.setState({ boringMode: isEnabled });
    } catch (error) {
      handleError(error);
    }
  }

  const footer = (
    <>
      <DataDeletion />
      <AppText variant="caption" color="onSurfaceVariant" isCentered>
        Bellwren {services.config.appVersion}
      </AppText>
    </>
  );

  return (
    <Screen footer={footer} isFooterPinned={false}>
      <ListGroup>
        <ListRow
          icon="list"
          title="Boring mode"
          subtitle="A plain list instead of the room"
          trailing={
            <AppSwitch
              accessibilityLabel="Boring mode"
              value={boringMode}
              onValueChange={saveBoringMode}
            />
          }
        />
      </ListGroup>
      <ListGroup>
        <ListRow
          icon="link"
          title="Connections"
          value={connectionCount > 0 ? String(connectionCount) : 'None'}
          onPress={() => navigation.navigate('Connections')}
        />
        <ListRow
          icon="time"
          title="Activity"
          onPress={() => navigation.navigate('Activity')}
        />
        <ListRow
          icon="star"
          title="Upgrade"
          value={entitlement.isPro ? 'Subscribed' : 'Free'}
          onPress={() => navigation.navigate('Upgrade')}
        />
        <ListRow
          icon="lock-closed"
          title="Privacy"
          onPress={() => navigation.navigate('Privacy')}
        />
      </ListGroup>
      <Section title="Reliability">
        <ListGroup>
          <DiagnosticsRow onPress={() => navigation.navigate('Diagnostics')} />
        </ListGroup>
      </Section>
      <ReliabilityNotice />
    </Screen>
  );
}
