import { createStore } from 'zustand';
import type { Subject } from '../domain/basics/subject';

/**
 * The item that the open section would reopen at. It is not a route's parameter, since setting one
 * redraws the whole stack.
 */
export const answering = createStore<Subject | null>(() => null);
