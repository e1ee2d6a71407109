import { formatCount } from '~/domain/textFormat';

export type FixAction =
  | 'openAlarmList'
  | 'openAlarmSettings'
  | 'openConnections'
  | 'openFullScreenSettings'
  | 'openNotificationSettings'
  | 'openSoundSettings'
  | 'requestAlarmPermission'
  | 'requestNotificationPermission'
  | 'sync';

export type DiagnosticCheck = {
  /** `failed`: an alarm may not ring. `warning`: alarms ring, but another feature does not work. */
  status: 'passed' | 'failed' | 'warning' | 'info' | 'running';
  title: string;
  detail: string;
  fix?: { label: string; action: FixAction };
};

export function isProblem({ status }: DiagnosticCheck): boolean {
  return status === 'failed' || status === 'warning';
}

export function getOverallStatus(
  checks: DiagnosticCheck[],
): Exclude<DiagnosticCheck['status'], 'info'> {
  const statusesBySeverity = ['failed', 'warning', 'running'] as const;
  return (
    statusesBySeverity.find((status) =>
      checks.some((check) => check.status === status),
    ) ?? 'passed'
  );
}

export function summarizeChecks(checks: DiagnosticCheck[]): string {
  const problems = checks.filter(isProblem);
  if (problems.length > 0)
    return `${formatCount(problems.length, 'thing')} to fix`;
  return getOverallStatus(checks) === 'running'
    ? 'Checking…'
    : 'All checks passed';
}
