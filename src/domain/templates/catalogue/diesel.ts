import { catalogue, check, measure } from './authoring';
import { has } from './has';

export const diesel = catalogue('diesel', {
  urea: measure('DEF urea concentration', '%', {
    decimals: 1,
    plausible: [0, 45],
    pass: [31.8, 33.2],
    failOutside: [30, 35],
    hint: 'Refractometer, on a sample from the tank. N/A if built without DEF.',
    notes: ['Diluted', 'Crystals at the filler'],
    only: [has.diesel, has.modernEquipment],
  }),
  emissions: check(
    'Particulate filter, EGR and DEF',
    ['Filter removed', 'EGR blocked off', 'DEF unplugged', 'Soot in the tailpipe'],
    {
      severity: 'major',
      hint: 'Find each part that the hood’s emissions label lists.',
      only: [has.diesel, has.modernEquipment],
    },
  ),
  tuner: check(
    'Engine tuning',
    ['Tuner installed', 'Tuner mount or cable left behind', 'Monitors show as unsupported'],
    {
      severity: 'major',
      hint: 'Look under the dash. Pass if no tuner or its cable.',
      only: [has.diesel, has.modernEquipment],
    },
  ),
  fuelFilter: check(
    'Fuel filter and water separator',
    ['Metal glitter', 'Water in the bowl', 'Change overdue'],
    {
      severity: 'major',
      hint: 'Drain a little into a jar. Look for water or glitter.',
      only: [has.diesel],
      caution:
        'Ask first, switch off, and close the drain after. Never loosen a high-pressure line.',
    },
  ),
  oilDilution: check('Oil dilution', ['Level above full', 'Smells of diesel', 'Runs thin'], {
    severity: 'major',
    only: [has.diesel],
    hint: 'Dipstick: pass if not overfull, with no fuel smell.',
  }),
  turbo: check(
    'Turbo and charge pipes',
    ['Oil at the joints', 'Boot split', 'Soot at the up-pipes'],
    {
      severity: 'major',
      only: [has.diesel],
      hint: 'Look at the big pipes’ joints for wet oil or soot.',
    },
  ),
  preheat: check(
    'Glow plugs or intake heater',
    ['Wait light never lights', 'Glow plug code stored', 'Block heater was plugged in'],
    { hint: 'Key on, cold: the wait light must show. Don’t start.', only: [has.diesel] },
  ),
});
