import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '~/components/AppText';
import { Card } from '~/components/Card';
import { KindPicker } from '~/components/KindPicker';
import { WeekdayToggles } from '~/components/WeekdayToggles';
import type { AlarmSettings } from '~/domain/alarm';
import type { AlarmProposal } from '~/domain/parser/types';
import { ProposalDate } from '~/features/alarmRequest/ProposalDate';
import { ProposalLabel } from '~/features/alarmRequest/ProposalLabel';
import { REPEAT_BOUND_TEXT } from '~/features/alarmRequest/proposalText';
import { ProposalTime } from '~/features/alarmRequest/ProposalTime';
import {
  correctDraft,
  type DraftStore,
} from '~/features/alarmRequest/requestDraft';
import { spacing } from '~/theme';

type Props = {
  draftStore: DraftStore;
  proposal: AlarmProposal;
  settings: AlarmSettings;
};

export function ProposalEditor({
  draftStore,
  proposal,
  settings,
}: Props): ReactElement {
  // `settings.label` is trimmed, which would remove each space as it is typed.
  const label = useStore(
    draftStore,
    ({ corrections }) => corrections.label ?? settings.label,
  );
  const ignoredBounds = settings.date ? [] : proposal.ignoredRepeatBounds;

  function applyCorrection(changes: Partial<AlarmSettings>): void {
    correctDraft(draftStore, changes);
  }

  return (
    <>
      <Card style={styles.card}>
        <ProposalTime
          proposal={proposal}
          settings={settings}
          onChange={applyCorrection}
        />
        <View style={styles.details}>
          <ProposalLabel
            label={label}
            kind={settings.kind}
            onChange={(text) => applyCorrection({ label: text })}
          />
          <ProposalDate
            proposal={proposal}
            settings={settings}
            onChange={(date) => applyCorrection({ date })}
          />
        </View>
        {ignoredBounds.map((bound) => (
          <AppText
            key={bound}
            variant="label"
            color="warning"
            style={styles.note}
          >
            {REPEAT_BOUND_TEXT[bound]}
          </AppText>
        ))}
      </Card>
      <WeekdayToggles
        repeatDays={settings.repeatDays}
        onChange={(repeatDays) => applyCorrection({ repeatDays })}
      />
      <KindPicker
        kind={settings.kind}
        onChange={(kind) => applyCorrection({ kind })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md },
  details: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  note: { paddingHorizontal: spacing.xs },
});
