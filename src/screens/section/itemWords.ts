import { dotted, midSentence } from '../../domain/basics/text/phrases';
import { limitOf, measuredOf } from '../../domain/report/itemTexts';
import type { DraftItem, ReportItem } from '../../domain/report/report';
import { isVerdict } from '../../domain/topics/items/grade';
import { t } from '../../i18n';

export function skipNote({ skipReason: reason }: ReportItem): string {
  return reason && t('section.skipped', { reason });
}

/** A fixed limit can fault a figure whose comparison is still missing. */
export function ungradedNote({ outcome, whyUngraded }: ReportItem): string {
  return outcome === 'ungraded' && whyUngraded
    ? t('section.ungraded', { reason: midSentence(whyUngraded) })
    : whyUngraded;
}

/** Whose limit the grade rests on, where the maker has one. */
export function makersNote({ makersLimit: limit, readings }: ReportItem): string {
  if (limit) return t('section.makers.typed', { limit });
  const onFallback = limit === '' && readings.some(({ grade }) => isVerdict(grade));
  return onFallback ? t('section.makers.notEntered') : '';
}

/** A margin sets what passes apart from the maker's limit, and the row shows both. */
function passingNote(item: DraftItem): string {
  const limit = limitOf(item);
  const differs = limit && item.makersLimit && item.makersLimit !== limit;
  return differs ? t('section.makers.toPass', { limit }) : limit;
}

function measureCaption(item: DraftItem): string {
  const { definition, outcome } = item;
  if (definition.reference) return outcome === 'na' ? t('findings.outcome.na') : '';
  if (outcome === 'recorded') return t('findings.outcome.recorded');
  // Alone it fits the room kept for the working, so no row moves.
  if (outcome === 'ungraded') return ungradedNote(item);
  const limitToCome = definition.comparison ?? definition.makersRule;
  return (
    dotted(ungradedNote(item), passingNote(item)) ||
    (limitToCome ? definition.hint : t('section.noLimit'))
  );
}

/** What a draft's row says under its label, after the working. */
export function rowCaption(item: DraftItem): string {
  const { kind, hint } = item.definition;
  const call = item.inspectorsCall && t('section.inspectorsCall');
  if (item.skipReason) return skipNote(item);
  if (kind === 'fluid') return dotted(t('section.fluidOrder'), call);
  if (kind === 'measure') return dotted(measureCaption(item), call);
  return dotted(kind === 'check' && measuredOf(item), hint);
}
