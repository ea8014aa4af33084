import { type BluetoothProblem, BluetoothUnavailable } from '../services/adapters';

export type ReplyError =
  | 'no-vehicle'
  | 'no-data'
  | 'bus-error'
  | 'bad-data'
  | 'incomplete'
  | 'stopped'
  | 'unknown-command'
  | 'adapter-reset'
  | 'refused';

/** Why a search or a read fell short. Each has its own advice on the screen. */
export type Problem =
  | BluetoothProblem
  | ReplyError
  | 'search-failed'
  | 'nothing-found'
  | 'connect-failed'
  | 'not-an-adapter'
  | 'silent'
  | 'link-lost';

export class ReadFailure extends Error {
  constructor(readonly problem: Problem) {
    super(`The read failed: ${problem}`);
  }
}

export function problemOf(error: unknown, otherwise: Problem): Problem {
  const named = error instanceof ReadFailure || error instanceof BluetoothUnavailable;
  return named ? error.problem : otherwise;
}
