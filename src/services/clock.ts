import type { ZonedTime } from '~/domain/zonedTime';

export interface Clock {
  getNow(): ZonedTime;
  uses24HourFormat(): boolean;
}
