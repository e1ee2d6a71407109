import type { ReactElement } from 'react';

import { KIND_APPEARANCE } from '~/components/alarmAppearance';
import { IconTile } from '~/components/IconTile';
import type { AlarmKind } from '~/domain/alarm';

type Props = { kind: AlarmKind; isMuted?: boolean };

export function KindIcon({ kind, isMuted = false }: Props): ReactElement {
  return (
    <IconTile
      icon={KIND_APPEARANCE[kind].icon}
      tone={isMuted ? 'muted' : kind}
    />
  );
}
