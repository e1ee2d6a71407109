import type { ToolAlarm, ToolResult } from '~dev/mcp/toolResult';

function formatAlarm(alarm: ToolAlarm): string {
  const columns = [
    alarm.time,
    alarm.date ?? alarm.repeat_days.join(','),
    alarm.kind,
    alarm.label && JSON.stringify(alarm.label),
    alarm.status,
    `alarm_id=${alarm.id}`,
  ];
  return `  ${columns.filter(Boolean).join('  ')}`;
}

export function formatToolResult({
  status,
  reason,
  message,
  alarm,
  alarms,
}: ToolResult): string {
  const summary = [status, reason, message].filter(Boolean).join(': ');
  const listedAlarms = alarms ?? (alarm ? [alarm] : []);
  return [summary, ...listedAlarms.map(formatAlarm)].join('\n');
}
