import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '~/components/IconTile';
import { MessageState } from '~/components/MessageState';
import { TextButton } from '~/components/TextButton';
import { useHasConnections } from '~/hooks/useHasConnections';
import { spacing } from '~/theme';

export function EmptyAlarmList(): ReactElement {
  const navigation = useNavigation();
  const hasConnections = useHasConnections();

  return (
    <MessageState
      isExpanded
      illustration={
        <View style={styles.icon}>
          <IconTile icon="alarm" size={72} />
        </View>
      }
      title="No alarms yet"
      message="Ask your assistant or tell me here"
    >
      {!hasConnections && (
        <TextButton
          label="Connect an assistant"
          onPress={() => navigation.navigate('Connections')}
        />
      )}
    </MessageState>
  );
}

const styles = StyleSheet.create({ icon: { marginBottom: spacing.sm } });
