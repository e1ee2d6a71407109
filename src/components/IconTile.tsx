import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '~/components/Icon';
import { radius, type Tone, TONES, useColors } from '~/theme';

type Props = { icon: IconName; tone?: Tone; size?: number };

export function IconTile({
  icon,
  tone = 'accent',
  size = 44,
}: Props): ReactElement {
  const colors = useColors();
  const { foreground, background } = TONES[tone];

  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, backgroundColor: colors[background] },
      ]}
    >
      <Icon name={icon} size={size / 2} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
});
