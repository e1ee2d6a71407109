import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListGroup } from '~/components/ListGroup';
import { ListRow } from '~/components/ListRow';
import { EMPTY_HINT } from '~/features/alarms/alarmText';
import { useHasConnections } from '~/hooks/useHasConnections';

export function EmptyRoomHint(): ReactElement {
  const navigation = useNavigation();
  const hasConnections = useHasConnections();

  return (
    <ListGroup>
      <ListRow
        icon="sparkles"
        title={EMPTY_HINT}
        titleVariant="calloutStrong"
        subtitle={hasConnections ? undefined : 'Connect an assistant'}
        onPress={
          hasConnections ? undefined : () => navigation.navigate('Connections')
        }
      />
    </ListGroup>
  );
}
