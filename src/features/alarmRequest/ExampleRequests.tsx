import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { KIND_APPEARANCE } from '~/components/alarmAppearance';
import { Chip } from '~/components/Chip';
import { SectionHeader } from '~/components/SectionHeader';
import { ALARM_KINDS } from '~/domain/alarm';
import { EXAMPLE_REQUESTS } from '~/features/alarmRequest/proposalText';
import { spacing } from '~/theme';

type Props = { onSelect: (text: string) => void };

export function ExampleRequests({ onSelect }: Props): ReactElement {
  return (
    <View style={styles.examples}>
      <SectionHeader title="For example" />
      {ALARM_KINDS.map((kind) => (
        <Chip
          key={kind}
          label={EXAMPLE_REQUESTS[kind]}
          icon={KIND_APPEARANCE[kind].icon}
          tone={kind}
          onPress={() => onSelect(EXAMPLE_REQUESTS[kind])}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  examples: { alignItems: 'flex-start', gap: spacing.sm },
});
