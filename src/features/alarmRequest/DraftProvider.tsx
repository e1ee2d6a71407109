import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  use,
  useMemo,
  useState,
} from 'react';

import {
  createDraftStore,
  type DraftStore,
} from '~/features/alarmRequest/requestDraft';

type CurrentDraft = { draftStore: DraftStore; resetDraft: () => void };

const DraftContext = createContext<CurrentDraft | null>(null);

/** Shares one draft between screens, so that navigation does not discard typed text. */
export function DraftProvider({ children }: PropsWithChildren): ReactElement {
  const [draftStore, setDraftStore] = useState(createDraftStore);
  const currentDraft = useMemo(
    () => ({ draftStore, resetDraft: () => setDraftStore(createDraftStore()) }),
    [draftStore],
  );

  return <DraftContext value={currentDraft}>{children}</DraftContext>;
}

export function useCurrentDraft(): CurrentDraft {
  const currentDraft = use(DraftContext);
  if (!currentDraft)
    throw new Error('useCurrentDraft requires a DraftProvider ancestor');
  return currentDraft;
}
