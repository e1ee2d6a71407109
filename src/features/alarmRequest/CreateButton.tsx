import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '~/components/Button';
import { playHaptic } from '~/components/haptics';
import { showToast } from '~/components/toast/showToast';
import { isInPast } from '~/domain/schedule';
import { describeSetAlarm } from '~/features/alarmRequest/proposalText';
import type { DraftStore } from '~/features/alarmRequest/requestDraft';
import { submitDraft } from '~/features/alarmRequest/submitDraft';
import { useCreateBlocker } from '~/features/alarmRequest/useCreateBlocker';
import { useParsedDraft } from '~/features/alarmRequest/useParsedDraft';
import { FAIL_REASON_TEXT } from '~/features/alarms/failReasonText';
import { useBottomPadding } from '~/hooks/useBottomPadding';
import { useCurrentTime } from '~/hooks/useCurrentTime';
import { useIs24Hour } from '~/hooks/useIs24Hour';
import { useRuntime } from '~/hooks/useRuntime';
import { spacing } from '~/theme';

type Props = { draftStore: DraftStore; onCreate: () => void };

export function CreateButton({ draftStore, onCreate }: Props): ReactElement {
  const runtime = useRuntime();
  const now = useCurrentTime();
  const is24Hour = useIs24Hour();
  const paddingBottom = useBottomPadding();
  const { dismiss } = useBottomSheetModal();
  const { settings } = useParsedDraft(draftStore);
  const blocker = useCreateBlocker(draftStore);
  const submission = useStore(draftStore, (draft) => draft.submission);

  async function handlePress(): Promise<void> {
    if (!settings) return;
    Keyboard.dismiss();
    const outcome = await submitDraft(runtime, draftStore, settings);
    if (outcome === 'failed') {
      playHaptic('error');
      AccessibilityInfo.announceForAccessibility(
        FAIL_REASON_TEXT.scheduler_error,
      );
    } else if (outcome === 'set') {
      playHaptic('success');
      showToast({
        type: 'success',
        message: describeSetAlarm(settings, now, is24Hour),
      });
      onCreate();
      dismiss();
    }
  }

  return (
    <View style={[styles.footer, { paddingBottom }]}>
      <Button
        label={submission === 'failed' ? 'Try again' : 'Create'}
        disabled={!settings || isInPast(settings, now) || blocker !== null}
        isLoading={submission === 'pending'}
        onPress={handlePress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
});
