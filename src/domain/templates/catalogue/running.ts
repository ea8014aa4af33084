import { catalogue, check, measure } from './authoring';

export const running = catalogue('running', {
  crankingVoltage: measure('Lowest voltage while cranking', 'V', {
    decimals: 1,
    plausible: [0, 14],
    pass: [10, null],
    failOutside: [9.6, null],
    hint: 'Meter on minimum hold, 12 V system, in mild weather.',
    notes: ['Slow crank', 'Needed a jump start'],
  }),
  chargingVoltage: measure('Charging voltage', 'V', {
    decimals: 2,
    plausible: [0, 18],
    pass: [13.5, 14.9],
    failOutside: [12.6, 15.5],
    hint: '12 V system at 2,000 rpm, with headlamps and blower on.',
    notes: ['Undercharging', 'Overcharging', 'Alternator noisy'],
  }),
  engineLamp: check('Engine lamp lights, then goes out', ['Stays on', 'Never lights', 'Flashing'], {
    hint: 'Key on, then start. A lamp that never lights is a finding.',
  }),
  airbagLamp: check(
    'Airbag lamp lights, then goes out',
    ['Stays on', 'Never lights', 'Goes out with another lamp'],
    { severity: 'safety' },
  ),
  absLamp: check(
    'ABS lamp lights, then goes out',
    ['Stays on', 'Never lights', 'Stability lamp on'],
    { severity: 'major' },
  ),
  coldStart: check('Cold start', ['Long crank', 'Stalls', 'Rough at first']),
  noise: check('Engine noise', ['Chain rattle', 'Ticking', 'Deep knock'], { severity: 'major' }),
  smoke: check('Exhaust smoke', ['Blue', 'White and sweet', 'Black'], { severity: 'major' }),
  engagementDelay: measure('Delay engaging Drive or Reverse', 's', {
    decimals: 1,
    plausible: [0, 15],
    pass: [null, 1.5],
    failOutside: [null, 2.5],
    severity: 'major',
    hint: 'The slower of the two, warm, foot on the brake. N/A for a manual.',
    notes: ['Slow into Reverse', 'Engages with a bang'],
  }),
  idleSpeed: measure('Idle speed, warm', 'rpm', {
    plausible: [200, 3500],
    hint: 'In Park or neutral, with all loads off. Compare with the maker’s figure.',
    notes: ['Hunts', 'Rough', 'High'],
  }),
  coolantTemperature: measure('Coolant temperature after the drive', '°F', {
    plausible: [32, 300],
    pass: [175, 230],
    failOutside: [null, 244],
    severity: 'major',
    hint: 'From a scan tool or the dash, at idle.',
    notes: ['Runs hot', 'Never warms up', 'Fan does not cut in'],
  }),
  fuelTrim: measure('Long-term fuel trim', '%', {
    decimals: 1,
    plausible: [-100, 100],
    pass: [-10, 10],
    failOutside: [-24.9, 24.9],
    hint: 'Gasoline engine at warm idle, from a scan tool. Enter the bank furthest from zero.',
    notes: ['Running lean', 'Running rich', 'Banks differ'],
  }),
  freshLeaks: check('No fresh leaks after the drive', ['Oil', 'Coolant', 'Transmission fluid']),
  hotRestart: check('Hot restart', ['Long crank', 'Stalls', 'Puff of smoke']),
  newLamps: check('No new warnings after the drive', ['Engine lamp came on', 'New pending code']),
});
