import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import { STATUS_APPEARANCE } from '~/components/alarmAppearance';
import { Icon } from '~/components/Icon';
import { createThemedStyles, fontFamilies, radius } from '~/theme';

/** Smaller than StatusBadge and capped in size, so that it never covers the time. */
export function ShelfTag({
  status,
}: {
  status: 'pending' | 'snoozed';
}): ReactElement {
  const styles = useStyles();
  const { name, icon } = STATUS_APPEARANCE[status];
  return (
    <View style={styles.tag}>
      <Icon name={icon} size={12} color="warning" />
      <Text maxFontSizeMultiplier={1.15} numberOfLines={1} style={styles.name}>
        {name}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tag: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingVertical: 1,
    paddingLeft: 5,
    paddingRight: 7,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.warning,
    backgroundColor: colors.warningContainer,
  },
  name: {
    color: colors.warning,
    fontFamily: fontFamilies.bold,
    fontSize: 11,
    lineHeight: 15,
  },
}));
