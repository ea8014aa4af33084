import { both, sentenceStart } from './text/phrases';

/** Ends a fault's detail with why it, or one `part` of it, costs nothing. */
export function withWaiver(detail: string, reason: string, part = ''): string {
  return both(detail, ' ', `${both('No points', ' for ', part)}: ${reason}.`);
}

/** Undoes `withWaiver`, for a place that shows the points by themselves. A record has only the detail. */
export function splitWaiver(whole: string): { detail: string; waiver: string } {
  const start = whole.search(/No points(?: for [^:]+)?: /);
  if (start < 0) return { detail: whole, waiver: '' };
  return {
    detail: whole.slice(0, start).trim(),
    waiver: sentenceStart(whole.slice(start).replace(/^No points: /, '')),
  };
}
