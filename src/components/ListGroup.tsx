import {
  Children,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';

import { Card } from '~/components/Card';
import { createThemedStyles } from '~/theme';

/** A card with a separator between its rows. */
export function ListGroup({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <Card style={styles.group}>
      {rows.map((row, index) => (
        <View key={row.key} style={index > 0 && styles.separator}>
          {row}
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { padding: 0, overflow: 'hidden' },
  separator: { borderTopWidth: 1, borderTopColor: colors.outline },
}));
