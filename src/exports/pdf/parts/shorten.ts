import { t } from '../../../i18n';

/** In average lower-case letters. It errs on the wide side. */
function widthOf(character: string): number {
  if (/[^ -\u052f\u2010-\u2027]|[MW@%—]/.test(character)) return 2;
  return /[\p{Lu}\dmw]/u.test(character) ? 1.5 : 1;
}

/** Text as one paragraph, cut to the room that `letters` average letters take. */
export function shorten(text: string, letters: number): { text: string; cut: boolean } {
  let kept = '';
  let width = 0;
  for (const character of text.trim().replace(/\s+/g, ' ')) {
    width += widthOf(character);
    // Half a word or half a figure could read as another one.
    if (width > letters) return { text: `${kept.replace(/[.,;]? \S{0,20}$/, '')}…`, cut: true };
    kept += character;
  }
  return { text: kept, cut: false };
}

/** As many whole names as fit that room, and a count of the rest. */
export function shortList(names: string[], letters: number): string {
  const overflow = names.findIndex(
    (_, index) => shorten(names.slice(0, index + 1).join('; '), letters).cut,
  );
  const shown = overflow < 0 ? names.length : Math.max(1, overflow);
  const { text } = shorten(names.slice(0, shown).join('; '), letters);
  const count = names.length - shown;
  return count > 0 ? `${text}; ${t('report.andMore', { count })}` : text;
}
