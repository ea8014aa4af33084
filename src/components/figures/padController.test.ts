import fc from 'fast-check';
import { draftWith } from '../../../test/drafts';
import type { FigureFormat } from '../../domain/basics/text/typedFigure';
import { applyChanges, patchEntry } from '../../domain/inspection/edits';
import { entriesOfKind, entryOrBlank } from '../../domain/inspection/entries';
import { numberField } from './figureField';
import { PadController, type PadHost } from './padController';

jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: {},
  notificationAsync() {},
  selectionAsync() {},
}));

/** A pad that is open on one figure, and asks about any from 30 to 999. */
function padOn(first: number | null, format: FigureFormat = {}) {
  const record = (value: number | null) => patchEntry('item:gasket', { figures: [value] });
  let draft = draftWith([record(first)]);
  const saved = () => entryOrBlank(draft.entries, 'item:gasket').figures[0];
  const host: PadHost = {
    get fields() {
      const judge = (value) => ({
        edit: record(value),
        question: value >= 30 && value < 1000 ? 'Sure?' : undefined,
      });
      return [numberField({ id: 'a', label: 'A', value: saved(), ...format, judge })];
    },
    edit(edit) {
      draft = applyChanges(draft, edit(draft));
      return true;
    },
    onFocus() {},
  };
  const pad = new PadController(host);
  const actions = {
    '<': () => pad.backspace(),
    '±': () => pad.flipSign(),
    /** Next, and Fix it if asked. */
    F: () => pad.leave() || (pad.state.getState().question && pad.retype()),
    '>': () => pad.leave(),
    K: () => pad.state.getState().question?.keep(),
    /** Next, and Keep it if asked. */
    N: () => pad.leave() || pad.state.getState().question?.keep(),
  };
  return {
    saved,
    shown: () => pad.state.getState().typed ?? host.fields[0].text,
    refusal: () => pad.state.getState().refusal,
    pending: () => entriesOfKind(draft.entries, 'pending'),
    press(keys: string) {
      for (const key of keys) {
        pad.open('a');
        (actions[key] ?? (() => pad.append(key)))();
      }
    },
  };
}

it.each([
  [12, 2, '<5N', 12.05],
  [45210, 0, '<5N', 45215],
  [1250.5, 2, '<5N', 1250.55],
  [-1250, 0, '±N', 1250],
  [-12, 0, '±7N', -7],
  [-20, 0, '34F±N', -34],
  [-20, 0, '34F±34N', -34],
  [12.2, 2, '126F<.6N', 12.6],
  [12.2, 2, '126F12.6N', 12.6],
  [12.2, 2, '126FF', 12.2],
  [null, 0, '0.004N', 0.004],
  [null, 2, '12.395N', 12.395],
])('%p with %d decimals, then %s, saves %d', (first, decimals, keys, expected) => {
  const pad = padOn(first, { decimals });
  pad.press(keys);
  expect(pad.saved()).toBe(expected);
});

it('takes no keys from a keyboard while a figure is in question', () => {
  const pad = padOn(null, { decimals: 2 });
  pad.press('126><.6');
  expect(pad.shown()).toBe('126');
  pad.press('K');
  expect(pad.saved()).toBe(126);
});

it('saves what was shown after any keys, or refuses it and keeps the figure from before', () => {
  const valueOf = (text: string) =>
    text === '' ? null : Number(text.replaceAll(',', '').replace('−', '-')) + 0;
  fc.assert(
    fc.property(
      fc.option(fc.integer({ min: -1e8, max: 1e8 }).map((tenths) => tenths / 10)),
      fc.record({ decimals: fc.nat(4), mostDecimals: fc.constantFrom(1, 2, undefined) }),
      fc.array(fc.constantFrom(...'00123456789..<<<±FN'), { size: 'medium' }),
      (first, format, keys) => {
        const pad = padOn(first, format);
        for (const key of [...keys, 'N']) {
          const [shown, before] = [pad.shown(), pad.saved()];
          pad.press(key);
          if (key === '<') {
            expect(pad.shown()).toBe(shown.replaceAll(',', '').replace('−', '-').slice(0, -1));
          }
          const counted = pad.pending().length === 0 && !pad.refusal();
          expect(pad.saved()).toBe(counted ? valueOf(shown) : before);
          if (key === 'N') expect(valueOf(pad.shown())).toBe(pad.saved());
        }
      },
    ),
  );
});
