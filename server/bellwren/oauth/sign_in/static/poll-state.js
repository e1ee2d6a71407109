const POLL_INTERVAL_MS = 1000;
const REQUEST_TIMEOUT_MS = 5000;

const statusElement = document.querySelector('[role="status"]');
const waitingText = statusElement.textContent;

async function hasStateChanged() {
  const response = await fetch(`${location.pathname}/state`, {
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  if (response.status === 429 || response.status >= 500) {
    throw new Error(`State request failed with status ${response.status}`);
  }
  return !response.ok || (await response.json()).state !== 'code_entered';
}

function showStatus(text) {
  // Screen readers announce every write to a live region, even of the same text.
  if (statusElement.textContent !== text) statusElement.textContent = text;
}

async function pollState() {
  try {
    // Mobile browsers block a redirect into the assistant's app from a hidden page.
    if (!document.hidden && (await hasStateChanged())) {
      location.reload();
      return;
    }
    showStatus(waitingText);
  } catch {
    showStatus('Can’t reach Bellwren. Trying again…');
  }
  setTimeout(pollState, POLL_INTERVAL_MS);
}

pollState();
