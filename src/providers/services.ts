import type { Services } from '../services';
import type { Storage } from '../storage/storage';
import { requiredContext } from './requiredContext';
import type { Toast } from './toasts';

export const [ServicesProvider, useServices] = requiredContext<Services>('services');
export const [StorageProvider, useStorage] = requiredContext<Storage>('storage');

/** Closes every screen and the storage, opens whatever data is now current, and shows the toast. */
export const [ReopenProvider, useReopen] = requiredContext<(greeting?: Toast) => void>('reopen');

/** Closes every screen and the storage, and shows the rescue screen. */
export const [StartRescueProvider, useStartRescue] = requiredContext<() => void>('rescue');
