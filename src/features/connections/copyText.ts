import * as Clipboard from 'expo-clipboard';

import { playHaptic } from '~/components/haptics';
import { showToast } from '~/components/toast/showToast';

/** Copies `text` to the clipboard and shows the outcome in a toast. Never rejects. */
export async function copyText(
  text: string,
  successMessage: string,
): Promise<void> {
  const isCopied = await Clipboard.setStringAsync(text).catch(() => false);
  if (isCopied) {
    playHaptic('selection');
    showToast({ type: 'success', message: successMessage });
  } else {
    showToast({ type: 'error', message: "Couldn't copy. Type it in instead." });
  }
}
