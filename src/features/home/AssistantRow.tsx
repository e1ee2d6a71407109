import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListGroup } from '~/components/ListGroup';
import { ListRow } from '~/components/ListRow';
import { useHasConnections } from '~/hooks/useHasConnections';

const CONNECTED_TEXT = {
  title: 'Your assistant is connected',
  subtitle: 'Ask it for an alarm at any time',
};
const UNCONNECTED_TEXT = {
  title: 'Connect an assistant',
  subtitle: 'Four words and no account',
};

export function AssistantRow(): ReactElement {
  const navigation = useNavigation();
  const text = useHasConnections() ? CONNECTED_TEXT : UNCONNECTED_TEXT;

  return (
    <ListGroup>
      <ListRow
        {...text}
        icon="sparkles"
        titleVariant="calloutStrong"
        onPress={() => navigation.navigate('Connections')}
      />
    </ListGroup>
  );
}
