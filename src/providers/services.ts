import type { Services } from '../services';
import type { Storage } from '../storage/storage';
import { requiredContext } from './requiredContext';

export const [ServicesProvider, useServices] = requiredContext<Services>('services');
export const [StorageProvider, useStorage] = requiredContext<Storage>('storage');
