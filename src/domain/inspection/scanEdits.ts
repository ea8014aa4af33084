import { combineReadings, type Reading } from '../topics/codes/reading';
import { type CodeKind, isSameCode, type TroubleCode } from '../topics/codes/scan';
import { type Edit, patchEntry, putEntry } from './edits';

export function recordReading(latest: Reading): Edit {
  return patchEntry('scan', ({ reading }) => ({
    reading: combineReadings(reading, latest),
    cleanElsewhere: false,
    noScanReason: '',
  }));
}

export function addTypedCodes(codes: string[], kind: CodeKind): Edit {
  return patchEntry('scan', ({ typed }) => ({
    typed: [
      ...typed.filter((known) => known.kind !== kind || !codes.includes(known.code)),
      ...codes.map((code) => ({ code, kind })),
    ],
    cleanElsewhere: false,
    noScanReason: '',
  }));
}

export function removeTypedCode(mistyped: TroubleCode): Edit {
  return patchEntry('scan', ({ typed }) => ({
    typed: typed.filter((known) => !isSameCode(known, mistyped)),
  }));
}

export function recordCleanElsewhere(cleanElsewhere: boolean): Edit {
  return patchEntry('scan', { cleanElsewhere, noScanReason: '' });
}

/** A report cannot both list codes and say that no scan was done, so this drops them. */
export function recordNoScan(reason: string): Edit {
  return putEntry('scan', {
    reading: null,
    typed: [],
    cleanElsewhere: false,
    noScanReason: reason.trim(),
  });
}
