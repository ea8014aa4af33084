const LONGEST = 80;
const LEAD_IN = 20;

function lettersOf(text: string): string[] {
  return [...text.replace(/\s+/g, ' ')];
}

function cut(letters: string[], start: number): string {
  const end = start + LONGEST;
  return `${start > 0 ? '…' : ''}${letters.slice(start, end).join('')}${end < letters.length ? '…' : ''}`;
}

/** The start of a text, on one line. */
export function excerpt(text: string): string {
  return cut(lettersOf(text), 0);
}

/** Two versions of a text, each on one line. Long ones start a few words before they part. */
export function whereTheyDiffer(before: string, after: string): [string, string] {
  const [was, now] = [lettersOf(before), lettersOf(after)];
  let start = 0;
  if (Math.max(was.length, now.length) > LONGEST) {
    let shared = 0;
    while (shared < was.length && was[shared] === now[shared]) shared += 1;
    if (shared > LEAD_IN) {
      start = Math.max(was.lastIndexOf(' ', shared - LEAD_IN) + 1, shared - 2 * LEAD_IN);
    }
  }
  return [cut(was, start), cut(now, start)];
}
