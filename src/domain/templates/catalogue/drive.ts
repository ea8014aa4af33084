import { catalogue, check, reference } from './authoring';
import { has } from './has';

export const drive = catalogue('drive', {
  distance: reference('Test distance', 'mi', {
    decimals: 1,
    plausible: [0, 200],
    hint: 'From the trip meter.',
  }),
  topSpeed: reference('Highest speed reached', 'mph', {
    plausible: [0, 160],
    hint: 'It tells the buyer which speeds were not tried.',
  }),
  power: check('Acceleration under load', ['Hesitates', 'Misfires', 'Down on power'], {
    severity: 'major',
    only: [has.engine],
    hint: 'Speed up firmly. It should not stumble or cut out.',
  }),
  shifting: check(
    'Transmission on the road',
    ['Slips', 'Harsh shift', 'Shudders from a stop', 'Grinds'],
    {
      severity: 'major',
      only: [has.engine],
      hint: 'Speed up and slow down. Feel for slips or bangs.',
      searchTerms: ['tranny', 'slipping', 'stick shift', 'shifting', 'gears'],
    },
  ),
  clutch: check(
    'Clutch slip and engagement',
    ['Slips', 'Engages very high', 'Chatters', 'Bearing noisy'],
    {
      severity: 'major',
      hint: 'Accelerate in high gear. Racing revs mean it slips.',
      only: [has.engine, has.manual],
      searchTerms: ['slipping', 'stick shift'],
    },
  ),
  braking: check('Braking from speed', ['Pulls', 'Pulsates', 'Grinds'], {
    severity: 'safety',
    hint: 'Brake firmly. It should not pull, shake or grind.',
    searchTerms: ['warped rotors', 'squeal'],
  }),
  tracking: check('Straight-line tracking', ['Pulls left', 'Pulls right', 'Wheel off center'], {
    hint: 'On a flat road, hold the wheel lightly. Feel for pull.',
    searchTerms: ['alignment', 'pulling'],
  }),
  bearings: check('Wheel bearing noise', ['Hum rises with speed', 'Growls in a turn'], {
    hint: 'Listen for a hum that changes in gentle curves.',
  }),
  shudder: check('CVT or dual-clutch engagement', ['Shudders', 'Whines', 'Revs flare'], {
    severity: 'major',
    hint: 'Warm, creep uphill gently. Feel for a shudder.',
    only: [has.engineAlone, has.cvt],
  }),
  vibration: check(
    'Ride at speed',
    ['Steering wheel shakes', 'Vibrates through the seat', 'Vibrates under load'],
    { hint: 'At highway speed, feel the wheel and seat for shakes.' },
  ),
  bumps: check('Suspension over bumps', ['Front knock', 'Rear knock', 'Keeps bouncing'], {
    hint: 'Cross a bump slowly. Listen for knocks.',
  }),
  fullLock: check('Steering at full lock', ['Joint clicks', 'Groans', 'Tire rubs', 'Binds'], {
    hint: 'Drive a tight, slow circle each way. Listen for clicks.',
    searchTerms: ['CV boots', 'CV joints', 'CV axles'],
  }),
  aids: check(
    'Cruise control and driver aids',
    ['Cruise does not set', 'Lane keeping unavailable', 'Sensor fault shown'],
    { hint: 'Try only what is safe. Watch for fault messages.', only: [has.modernEquipment] },
  ),
  axleNoise: check(
    'Axle and driveline',
    ['Whines under load', 'Whines coasting', 'Clunks on engagement'],
    {
      only: [has.engine, has.drivenRear],
      hint: 'On and off the gas, listen below for whines or clunks.',
    },
  ),
});
