import { useEffect, useState } from 'react';

import type { AlarmKind } from '~/domain/alarm';
import {
  INSTRUMENT_BY_KIND,
  PREVIEW_MELODIES,
} from '~/domain/melodies/melodies';
import {
  createTimeline,
  type Timeline,
} from '~/features/room/instruments/playback';
import { useRuntime } from '~/hooks/useRuntime';

// The character leaves during the last note's decay, before the timeline would loop.
const EXIT_LEAD_SECONDS = 0.6;

type Preview = {
  timeline: Timeline | null;
  playPreview: (kind: AlarmKind) => void;
};

export function usePreview(): Preview {
  const { soundPlayer } = useRuntime().services;
  const [timeline, setTimeline] = useState<Timeline | null>(null);

  useEffect(() => {
    if (!timeline) return;
    const timer = setTimeout(
      () => setTimeline(null),
      (timeline.durationSeconds - EXIT_LEAD_SECONDS) * 1000,
    );
    return () => clearTimeout(timer);
  }, [timeline]);

  function playPreview(kind: AlarmKind): void {
    const instrument = INSTRUMENT_BY_KIND[kind];
    soundPlayer.playPreview(kind);
    setTimeline(
      createTimeline(
        instrument,
        PREVIEW_MELODIES[instrument],
        Date.now() / 1000,
      ),
    );
  }

  return { timeline, playPreview };
}
