import { formatCount } from '~/domain/textFormat';
import type { DiagnosticCheck } from '~/features/diagnostics/diagnosticCheck';
import type { ConnectionState } from '~/state/connectionStore';
import type { SyncState } from '~/state/syncStore';

type Reachability = ConnectionState &
  Pick<SyncState, 'isPushEnabled' | 'serverStatus'>;

function checkReachability({
  connections,
  needsReconnection,
  serverStatus,
}: Reachability): DiagnosticCheck {
  if (serverStatus === 'unknown') {
    return {
      status: 'running',
      title: 'Contacting the server',
      detail: 'This can take a few seconds.',
    };
  }
  if (serverStatus === 'unreachable') {
    return {
      status: 'warning',
      title: "Assistants can't reach this phone",
      detail:
        'Their requests wait for up to 24 hours. Check your internet connection.',
      fix: { label: 'Try again', action: 'sync' },
    };
  }
  if (needsReconnection) {
    return {
      status: 'warning',
      title: 'Your assistants were disconnected',
      detail: 'That happens after a reinstall or a restored backup.',
      fix: { label: 'Reconnect', action: 'openConnections' },
    };
  }
  if (connections.length === 0) {
    return {
      status: 'info',
      title: 'No assistant is connected',
      detail: 'The server answered and is ready for one.',
      fix: { label: 'Connect an assistant', action: 'openConnections' },
    };
  }
  return {
    status: 'passed',
    title: 'Assistants can reach this phone',
    detail: `The server lists ${formatCount(connections.length, 'connection')}.`,
  };
}

function checkPush({ isPushEnabled }: Reachability): DiagnosticCheck {
  return isPushEnabled
    ? {
        status: 'passed',
        title: 'Background delivery is set up',
        detail: 'The phone may still delay a request.',
      }
    : {
        // Not a warning, because no setting on the device changes it.
        status: 'info',
        title: 'Requests wait until you open Bellwren',
        detail: "Background delivery isn't available on this phone.",
      };
}

export function buildAssistantChecks(
  reachability: Reachability,
): DiagnosticCheck[] {
  const check = checkReachability(reachability);
  return check.status === 'passed' ? [check, checkPush(reachability)] : [check];
}
