import type { Assessment, Fault } from '../basics/assessment';
import { quickNotesIn } from '../basics/remarks';
import { midSentence } from '../basics/text/phrases';

type Cause = Omit<Fault, 'severity' | 'detail'>;

const LONGEST_EXCERPT = 60;

/** The note's first sentence, or as many of its words as fit. */
function excerpt(note: string): string {
  const [sentence = ''] = note.split(/[.!?](?:\s+(?=\p{Lu})|$)|[\n。]/u);
  const letters = [...sentence.trim()];
  if (letters.length <= LONGEST_EXCERPT) return letters.join('');
  return `${letters
    .slice(0, LONGEST_EXCERPT)
    .join('')
    .replace(/[,;:]?\s+\S*$/, '')}…`;
}

function whatIsWrong(fault: Cause, note: string, offered: string[]): string {
  const tapped = quickNotesIn(note, offered).slice(0, 2).map(midSentence).join(', ');
  const said = tapped || midSentence(excerpt(note));
  const join = (parts: string[], separator: string): string =>
    parts.filter(Boolean).join(separator);
  if (fault.problem)
    return join(fault.raised ? [said, fault.problem] : [fault.problem, tapped], '; ');
  if (tapped && !fault.titleMayReassure) return tapped;
  // A typed note can say anything, so it never stands in for the result.
  const failed = fault.advisory === false;
  return join([failed ? 'failed' : 'needs attention', said], ', ');
}

/** Says what is wrong, whatever the label: "Flood damage: silt under the carpet". */
export function headline(
  { title, quickNotes = [] }: Pick<Assessment<unknown>, 'title' | 'quickNotes'>,
  fault: Cause,
  note: string,
): string {
  const name = (fault.name ?? title).replace(/[\s:.]+$/, '');
  return `${name}: ${whatIsWrong(fault, note, quickNotes)}`;
}
