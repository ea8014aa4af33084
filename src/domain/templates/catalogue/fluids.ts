import { catalogue, fluid, measure, strictly } from './authoring';
import { has } from './has';

export const fluids = catalogue('fluids', {
  oil: fluid('Engine oil', ['Change overdue', 'Smells of fuel', 'Milky', 'Metal flakes'], {
    severity: 'major',
    only: [has.engine],
    hint: 'Wipe and redip the dipstick. Milky or gritty is bad.',
  }),
  coolant: fluid('Coolant', ['Rusty', 'Oily film', 'Mixed types'], {
    hint: 'Read the tank’s marks. Rusty or oily is bad.',
    only: [has.engine],
    caution: 'Open a coolant cap only when cold: it can scald.',
    searchTerms: ['antifreeze'],
  }),
  brake: fluid('Brake fluid', ['Change overdue', 'Sediment', 'Wet around the reservoir'], {
    hint: 'Read the reservoir’s marks. Dark fluid is old.',
  }),
  transmission: fluid('Transmission fluid', ['Smells burned', 'Change overdue', 'Metal flakes'], {
    severity: 'major',
    only: [has.engine],
    hint: 'Use the dipstick, if it has one. Burned is bad.',
  }),
  steering: fluid('Power steering fluid', ['Foamy', 'Smells burned', 'Wet around the pump'], {
    hint: 'N/A with electric or manual steering.',
    only: [has.engineAlone],
  }),
  brakeMoisture: measure('Brake fluid moisture', '%', {
    decimals: 1,
    plausible: [0, 10],
    pass: strictly([null, 2]),
    failOutside: strictly([null, 3]),
    hint: 'Tester in the reservoir. Not for silicone DOT 5.',
    notes: ['Flush due', 'No change on record'],
  }),
  freezePoint: measure('Coolant freeze point', '°F', {
    plausible: [-70, 32],
    pass: [null, -25],
    failOutside: [null, 5],
    hint: 'Refractometer. Leave a sealed cap shut. N/A with no coolant.',
    notes: ['Topped off with water', 'Change due'],
    caution: 'Open a coolant cap only when cold: it can scald.',
  }),
});
