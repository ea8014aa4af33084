import type { Report } from '../../../domain/report/report';
import { unratedNotes } from '../../../domain/report/unrated';
import { t } from '../../../i18n';
import type { Html } from '../html';
import { icon } from '../parts/icons';
import { shortList } from '../parts/shorten';
import { strip } from './pieces';

const LETTERS_OF_NOTES = 180;

/** No finding names them, yet they can say anything. */
export function notesInBrief(report: Report): Html[] {
  const notes = unratedNotes(report).map(
    ({ title, note }) => `${title}: ${note.replace(/\.$/, '')}`,
  );
  if (notes.length === 0) return [];
  return [strip(icon('pencil', 16), t('front.unrated'), shortList(notes, LETTERS_OF_NOTES))];
}
