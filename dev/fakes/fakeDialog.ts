import type { ConfirmationRequest, Dialog } from '~/services/dialog';

export type FakeDialog = Dialog & {
  requests: ConfirmationRequest[];
  setResponse(isConfirmed: boolean): void;
};

/** Answers every confirmation at once, by default with true. */
export function createFakeDialog(): FakeDialog {
  const requests: ConfirmationRequest[] = [];
  let isConfirmed = true;
  return {
    requests,
    async confirm(request) {
      requests.push(request);
      return isConfirmed;
    },
    setResponse(newIsConfirmed) {
      isConfirmed = newIsConfirmed;
    },
  };
}
