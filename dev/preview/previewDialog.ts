import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ConfirmationRequest, Dialog } from '~/services/dialog';

type OpenDialog = ConfirmationRequest & { close(isConfirmed: boolean): void };

export type PreviewDialog = Dialog & {
  store: StoreApi<{ openDialog: OpenDialog | null }>;
};

/** A dialog that `PreviewDialogHost` renders, because `Alert` does nothing in a browser. */
export function createPreviewDialog(): PreviewDialog {
  const store = createStore<{ openDialog: OpenDialog | null }>(() => ({
    openDialog: null,
  }));
  return {
    store,
    confirm: (request) =>
      new Promise((resolve) => {
        const close = (isConfirmed: boolean): void => {
          store.setState({ openDialog: null });
          resolve(isConfirmed);
        };
        store.setState({ openDialog: { ...request, close } });
      }),
  };
}
