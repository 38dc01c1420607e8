import type { Day } from 'date-fns';
import type { Units } from '../../types/profile';

export interface DeviceLocale {
  getUnits(): Units;
  /** 0 is Sunday. */
  getFirstWeekday(): Day;
}
