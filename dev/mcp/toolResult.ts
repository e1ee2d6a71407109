export type ToolStatus = 'set' | 'pending' | 'failed' | 'cancelled';

export type ToolAlarm = {
  id: string;
  time: string;
  date: string | null;
  repeat_days: string[];
  kind: string;
  label: string;
  enabled: boolean;
  status: ToolStatus;
  next_ring_at: string | null;
  inactive_reason: string | null;
};

/** A tool's `structuredContent`. `list_alarms` has `alarms`; the other tools have `status`. */
export type ToolResult = {
  status?: ToolStatus;
  message: string;
  reason?: string | null;
  alarm?: ToolAlarm | null;
  alarms?: ToolAlarm[];
  device_time: string;
  time_zone: string;
};
