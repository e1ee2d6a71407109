import type { ReactElement } from 'react';

import { ListGroup } from '~/components/ListGroup';
import { ListRow } from '~/components/ListRow';

const PERMISSIONS = [
  { icon: 'alarm', title: 'Can set alarms on this phone' },
  { icon: 'create', title: 'Can change and cancel its own alarms' },
  { icon: 'eye-off', title: "Can't see any of your other alarms" },
] as const;

export function AssistantPermissions(): ReactElement {
  return (
    <ListGroup>
      {PERMISSIONS.map((permission) => (
        <ListRow key={permission.icon} {...permission} titleVariant="callout" />
      ))}
    </ListGroup>
  );
}
