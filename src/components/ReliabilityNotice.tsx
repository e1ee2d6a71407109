import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { Notice } from '~/components/Notice';

const WARNING =
  "Bellwren can fail to set or ring an alarm. Don't rely on it for critical needs. For those, also set an alarm in your phone's Clock app.";
const VENDOR_SETTINGS_ADVICE =
  'If your phone has an Autostart setting, turn it on for Bellwren.';

export function ReliabilityNotice(): ReactElement {
  return (
    <Notice
      tone="warning"
      title="Keep a backup for what matters"
      message={
        Platform.OS === 'android'
          ? `${WARNING} ${VENDOR_SETTINGS_ADVICE}`
          : WARNING
      }
    />
  );
}
