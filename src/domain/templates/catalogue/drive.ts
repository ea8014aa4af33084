import { catalogue, check, measure } from './authoring';

export const drive = catalogue('drive', {
  distance: measure('Test distance', 'mi', {
    decimals: 1,
    plausible: [0, 200],
    hint: 'From the trip meter.',
  }),
  topSpeed: measure('Highest speed reached', 'mph', {
    plausible: [0, 160],
    hint: 'It tells the buyer which speeds were not tried.',
  }),
  power: check('Acceleration under load', ['Hesitates', 'Misfires', 'Down on power'], {
    severity: 'major',
  }),
  shifting: check('Shifting and clutch', ['Slips', 'Harsh shift', 'Shudders from rest', 'Grinds'], {
    severity: 'major',
  }),
  braking: check('Braking from speed', ['Pulls', 'Pulsates', 'Grinds'], { severity: 'safety' }),
  tracking: check('Tracks straight', ['Pulls left', 'Pulls right', 'Wheel off center']),
  bearings: check('Wheel bearing noise', ['Hum rises with speed', 'Changes in a bend'], {
    severity: 'safety',
  }),
});
