import { showToast } from '~/components/toast/showToast';
import { useRuntime } from '~/hooks/useRuntime';

export const STORAGE_FAILURE_TEXT =
  "That couldn't be saved. Check your phone's free space and try again.";

/** Returns a handler that reports an unexpected error and shows `message` in a toast. */
export function useErrorHandler(message: string): (error: unknown) => void {
  const { crashReporter } = useRuntime().services;
  return (error) => {
    crashReporter.reportError(error);
    showToast({ type: 'error', message });
  };
}
