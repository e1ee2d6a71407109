import type { ReactElement } from 'react';

import { Notice } from '~/components/Notice';
import type { RejectionReason } from '~/domain/parser/types';
import { REJECTION_TEXT } from '~/features/alarmRequest/proposalText';
import { useSheetNavigation } from '~/features/alarmRequest/useSheetNavigation';

export function RejectionNotice({
  reason,
}: {
  reason: RejectionReason;
}): ReactElement {
  const openScreen = useSheetNavigation();
  const actions =
    reason === 'existing_alarm'
      ? [{ label: 'See your alarms', onPress: () => openScreen('Alarms') }]
      : [];

  return (
    <Notice tone="neutral" {...REJECTION_TEXT[reason]} actions={actions} />
  );
}
