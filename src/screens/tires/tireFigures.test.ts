import { draftWith, reportWith } from '../../../test/drafts';
import { fieldBeside } from '../../components/figures/figureField';
import { tread } from '../../domain/basics/tread';
import { type Edit, patchEntry } from '../../domain/inspection/edits';
import { tireFigures } from './tireFigures';

const inMm = patchEntry('details', { treadUnit: 'mm' });

function fieldOf(id: string, edits: Edit[] = []) {
  const unit = draftWith(edits).entries.details.treadUnit;
  const fields = tireFigures({ ...reportWith(edits), unit });
  const field = fields.find((other) => other.id === id)!;
  return { ...field, nextId: fieldBeside(fields, field, 1)?.id };
}

/** The left front tire after the text is typed, or why it was refused. */
function type(place: string, text: string, edits: Edit[] = []) {
  const check = fieldOf(`tire:lf/${place}`, edits).judge(text);
  return 'edit' in check ? reportWith([...edits, check.edit]).tires[0] : check.refusal;
}

describe('typing on a tire', () => {
  it.each([
    [' 5 ', [], tread(5, '32nds')],
    ['5/32', [], tread(5, '32nds')],
    ['0', [], tread(0, '32nds')],
    ['', [], null],
    ['3,1', [inMm], tread(3.1, 'mm')],
    ['3.1 MM', [inMm], tread(3.1, 'mm')],
  ])('reads the depth %p', (text, edits, depth) => {
    expect(type('outer', text, edits)).toHaveProperty('points.0.depth', depth);
  });

  it.each([
    ['outer', '3.5', 'whole number of 32nds'],
    ['outer', '33', 'from 0 to 32'],
    ['outer', '5 mm', 'in /32, not “mm”'],
    ['dot', '0019', 'no week 0'],
    ['dot', '--', 'four digits'],
    ['dot', '2525', 'in the future'],
    ['dot', 'DOT 7K4C R2HT', 'has no date'],
  ])('refuses %s %p and names the cause', (place, text, cause) => {
    expect(type(place, text)).toContain(cause);
  });

  it('does not offer the digits of a reading in the other unit', () => {
    const measured = patchEntry('tire:lf', { outer: tread(12, '32nds') });
    expect(fieldOf('tire:lf/outer', [measured]).text).toBe('12');
    expect(fieldOf('tire:lf/outer', [measured, inMm]).text).toBe('');
  });

  it('has every 32nd of an inch on the grid', () => {
    expect([...new Set(fieldOf('tire:lf/outer').grid?.flat())]).toEqual([...Array(33).keys()]);
  });

  it('goes round the tread and the dates separately, and skips a missing spare', () => {
    expect(fieldOf('tire:lf/inner').nextId).toBe('tire:rf/outer');
    expect(fieldOf('tire:lf/dot').nextId).toBe('tire:rf/dot');
    expect(fieldOf('tire:spare/inner').nextId).toBeUndefined();
    const noSpare = patchEntry('tire:spare', { notFitted: true });
    expect(fieldOf('tire:rr/inner', [noSpare]).nextId).toBeUndefined();
  });
});
