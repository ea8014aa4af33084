import dayjs from 'dayjs';
import type { Clock } from '../../src/services/system';
import { knob } from './knobs';

/** YYYY-MM-DD, or empty for the real date. */
export const today = knob<string>('today', '');

export const browserClock: Clock = {
  now: () =>
    today.get() ? new Date(`${today.get()}T${dayjs().format('HH:mm:ss.SSS')}`) : new Date(),
};
