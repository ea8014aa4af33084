import type { Fault } from '../../basics/assessment';
import { formatFigure, roundTo, withUnit } from '../../basics/text/numbers';
import { midSentence } from '../../basics/text/phrases';
import type { TemplateItem } from '../../templates/template';
import { asFineAs, figureText, type Format, labelled, namedEnds, readingName } from './figureWords';
import { type Bands, type GradedReading, overshoot } from './grade';

type Measure = Format & Partial<Pick<TemplateItem, 'comparison'>>;
/** All of the item's, since its limits are as fine as the finest. */
type Figures = (number | null)[];

/** Such a unit reads "over the limit of 9 years". */
const WORD_OR_COUNT = /^$|[\p{Ll}(]{4}/u;

/** The finding's sentence, then the words that follow the figure in its headline. */
function faultWords(
  item: Measure,
  reading: GradedReading,
  fixed: Bands,
  figures: Figures,
): [string, string] {
  const beyond = overshoot(reading);
  const end = beyond < 0 ? 'min' : 'max';
  // A working that shows nothing wrong would make a puzzling headline.
  const fixedDecides = overshoot(reading, fixed) === beyond;
  // The buyer reads the maker's figure beside it, so a distance is from that and not from a margin.
  const makers = fixedDecides ? reading.makersLimit[end] : null;
  const limit = makers ?? namedEnds(asFineAs(item, figures), reading)[end] ?? 0;
  const amount = withUnit(formatFigure(limit), item.unit);
  const [name, named] =
    makers === null
      ? [
          'the limit',
          WORD_OR_COUNT.test(item.unit) ? `the limit of ${amount}` : `the ${amount} limit`,
        ]
      : ['the maker’s limit', `the maker’s ${amount}`];
  const past = roundTo((beyond < 0 ? -1 : 1) * ((reading.figure ?? 0) - limit), 6);
  const distance = figureText(item, Math.abs(past));
  // A vent "9 °F below the air" would read as good news.
  const only = reading.working.includes(end === 'min' ? ' above ' : ' below ') ? 'only ' : '';
  const working = fixedDecides ? '' : only + reading.working;

  // Such a working is a distance already, and a second one would seem to contradict it.
  if (working && item.comparison?.as === 'difference') return [`The limit is ${amount}.`, working];
  if (past < 0) return [`Only ${distance} inside ${name}.`, `close to ${named}`];
  if (past === 0) return [`At ${name}.`, working || `at ${named}`];
  return end === 'min'
    ? [`${distance} below ${name}.`, working || `under ${named}`]
    : [`${distance} above ${name}.`, working || `over ${named}`];
}

/** "0.8 V below the limit.", and for the headline "11.6 V, under the 12.4 V limit". */
export function figureFault(
  item: Measure,
  reading: GradedReading,
  fixed: Bands,
  figures: Figures = [reading.figure],
): Required<Pick<Fault, 'detail' | 'problem'>> {
  const [sentence, against] = faultWords(item, reading, fixed, figures);
  const figure = figureText(item, reading.figure ?? 0);
  return {
    detail: labelled(reading, sentence),
    problem: `${midSentence(readingName(reading.label))} ${figure}, ${against}`.trim(),
  };
}
