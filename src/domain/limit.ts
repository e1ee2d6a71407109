import { type Alarm, isActive, isSuspended } from '~/domain/alarm';

export const FREE_ALARM_LIMIT = 5;
export const PRO_ALARM_LIMIT = 100;

export type Entitlement = {
  isPro: boolean;
  limit: number;
  expiresAt: number | null;
};

export const FREE_ENTITLEMENT: Entitlement = {
  isPro: false,
  limit: FREE_ALARM_LIMIT,
  expiresAt: null,
};

export function createProEntitlement(expiresAt: number | null): Entitlement {
  return { isPro: true, limit: PRO_ALARM_LIMIT, expiresAt };
}

export function countActiveAlarms(alarms: Alarm[]): number {
  return alarms.filter(isActive).length;
}

/** Suspended alarms count, because reconciliation restores them unconditionally. */
export function isAtLimit(alarms: Alarm[], { limit }: Entitlement): boolean {
  return countActiveAlarms(alarms) + alarms.filter(isSuspended).length >= limit;
}

export function isExpired(
  { expiresAt }: Entitlement,
  instant: number,
): boolean {
  return expiresAt !== null && expiresAt <= instant;
}
