import { type Band, OPEN_BAND } from '../../../domain/basics/bands';
import { type GradedReading, isVerdict, passingBand } from '../../../domain/topics/items/grade';
import { limitScale } from '../../../domain/topics/items/limitScale';
import { LIMIT_TINTS, printColors } from '../../../theme/print';
import { type Html, html, type Part } from '../html';
import { colorsOf } from './badges';

/**
 * A figure among its limits, on the scale of `all` its item's readings, with a tick at what it was
 * compared with. One not graded has none.
 */
export function limitBar(reading: GradedReading, all: GradedReading[], width: number): Part {
  const { figure, grade, base } = reading;
  const scale = limitScale(
    all,
    all.flatMap((each) => [each.figure, each.base]).filter((value) => value !== null),
  );
  if (!scale || figure === null || !isVerdict(grade)) return '';
  const along = (value: number): number => (scale(value) * width) / 100;
  const stretch = ({ min, max }: Band, fill: string): Html => {
    const from = min === null ? 0 : along(min);
    const length = Math.max(0, (max === null ? width : along(max)) - from);
    return html`<rect x="${from}" y="5" width="${length}" height="8" rx="3" fill="${fill}" />`;
  };
  const tick =
    base !== null && html`<path d="M${along(base)} 0v18" stroke="${printColors.text}" />`;
  return html`<svg width="${width}" height="18" stroke="${printColors.on}" stroke-width="1.5">
    ${stretch(OPEN_BAND, LIMIT_TINTS.fail)}${stretch(reading.failOutside, LIMIT_TINTS.advisory)}
    ${stretch(passingBand(reading), LIMIT_TINTS.pass)}${tick}
    <circle cx="${along(figure)}" cy="9" r="5.5" fill="${colorsOf(grade, true).ground}" />
  </svg>`;
}
