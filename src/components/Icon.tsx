import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { type ColorRole, useColors } from '~/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

type Props = { name: IconName; size?: number; color?: ColorRole };

/** Hidden from screen readers: the adjacent text or the parent's label names it. */
export function Icon({
  name,
  size = 22,
  color = 'onSurface',
}: Props): ReactElement {
  const colors = useColors();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
