import type { PermissionStatus } from '~/services/types';

export type FakePermission = {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  setPermission(status: PermissionStatus): void;
  /** Sets what the user answers to the prompt that an undetermined permission shows. */
  setPromptResponse(status: PermissionStatus): void;
};

export function createFakePermission(
  initialStatus: PermissionStatus,
): FakePermission {
  let status = initialStatus;
  let promptResponse: PermissionStatus = 'granted';
  return {
    getPermission: async () => status,
    async requestPermission() {
      if (status === 'undetermined') status = promptResponse;
      return status;
    },
    setPermission(newStatus) {
      status = newStatus;
    },
    setPromptResponse(newStatus) {
      promptResponse = newStatus;
    },
  };
}
