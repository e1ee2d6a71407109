import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useStore } from 'zustand';

import { ListGroup } from '~/components/ListGroup';
import { ListRow } from '~/components/ListRow';
import { MessageState } from '~/components/MessageState';
import { Notice } from '~/components/Notice';
import { Section } from '~/components/Section';
import { ConnectionRow } from '~/features/connections/ConnectionRow';
import { Character } from '~/features/room/character/Character';
import { useCompactWindow } from '~/hooks/useCompactWindow';
import { useRuntime } from '~/hooks/useRuntime';
import { useColors } from '~/theme';

/** The connected assistants, or the reason that there are none. */
export function ConnectionGroup(): ReactElement {
  const colors = useColors();
  const isCompact = useCompactWindow();
  const { connectionStore, syncStore } = useRuntime();
  const { connections, needsReconnection } = useStore(connectionStore);
  const isLoading = useStore(
    syncStore,
    (state) => state.serverStatus === 'unknown',
  );

  if (connections.length > 0) {
    return (
      <Section footnote="Each assistant sees only the alarms it set.">
        <ListGroup>
          {connections.map((connection) => (
            <ConnectionRow key={connection.id} connection={connection} />
          ))}
        </ListGroup>
      </Section>
    );
  }
  if (needsReconnection) {
    return (
      <Notice
        tone="warning"
        icon="unlink"
        title="Reconnect your assistants"
        message="Connections end when Bellwren is reinstalled or restored from a backup. Connect each assistant again below."
      />
    );
  }
  if (isLoading) {
    return (
      <ListGroup>
        <ListRow
          icon="sparkles-outline"
          title="Loading assistants"
          trailing={<ActivityIndicator color={colors.accent} />}
        />
      </ListGroup>
    );
  }
  return (
    <MessageState
      illustration={!isCompact && <Character pose="waving" size={130} />}
      title="No assistants yet"
      message="Connect one, then ask it for an alarm. It sees only the alarms it set."
    />
  );
}
