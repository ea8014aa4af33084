import { catalogue, check, measure, outside, OWN_FIGURE, ungraded } from './authoring';
import { has } from './has';

export const towing = catalogue('towing', {
  socketVoltage: measure('Trailer connector power pin', 'V', {
    decimals: 1,
    plausible: [0, 16],
    pass: [12, null],
    validWhen: [
      ungraded(
        'Some trucks power this pin only with a trailer attached',
        outside(OWN_FIGURE, [1, null]),
      ),
    ],
    severity: 'minor',
    hint: 'Switched on. Some trucks feed it only when they sense a trailer.',
    notes: ['No power', 'Pins corroded'],
  }),
  socketLamps: check(
    'Trailer light circuits',
    ['Turn signal dead', 'Running lights dead', 'Spliced wiring'],
    {
      severity: 'minor',
      oftenAbsent: true,
      hint: 'Plug in a tester and try each light. No hitch? N/A.',
    },
  ),
  hitch: check(
    'Receiver and its bolts',
    ['Pin hole stretched', 'Weld cracked', 'Bent', 'Heavy rust'],
    {
      severity: 'safety',
      oftenAbsent: true,
      hint: 'Look for cracks or an oval pin hole. No hitch? N/A.',
    },
  ),
  bedHitch: check(
    'Undisclosed fifth wheel or gooseneck',
    ['Holes in the bed', 'Rails installed', 'Brackets on the frame'],
    {
      severity: 'minor',
      hint: 'Look in the bed. Pass if no holes go unexplained.',
      only: [has.bed],
    },
  ),
  controller: check('Trailer brake controller', ['Shows a fault', 'No output', 'Poorly wired'], {
    oftenAbsent: true,
    hint: 'Squeeze it and watch for a fault. N/A with none.',
  }),
});
