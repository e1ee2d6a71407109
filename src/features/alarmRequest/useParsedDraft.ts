import { useMemo } from 'react';
import { useStore } from 'zustand';

import {
  type ParsedDraft,
  type DraftStore,
  parseDraft,
} from '~/features/alarmRequest/requestDraft';
import { useCurrentTime } from '~/hooks/useCurrentTime';

// With `now` rounded down to the minute, "in 1 minute" could ring after a second.
const CLOCK_RESOLUTION_MS = 1000;

export function useParsedDraft(store: DraftStore): ParsedDraft {
  const draft = useStore(store);
  const now = useCurrentTime(CLOCK_RESOLUTION_MS);
  return useMemo(() => parseDraft(draft, now), [draft, now]);
}
