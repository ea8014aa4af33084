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
  }),
  shifting: check(
    'Transmission on the road',
    ['Slips', 'Harsh shift', 'Shudders from a stop', 'Grinds'],
    {
      severity: 'major',
      only: [has.engine],
    },
  ),
  clutch: check(
    'Clutch slip and engagement',
    ['Slips', 'Engages very high', 'Chatters', 'Bearing noisy'],
    {
      severity: 'major',
      hint: 'High gear, low revs, firm throttle.',
      only: [has.engine, has.manual],
    },
  ),
  braking: check('Braking from speed', ['Pulls', 'Pulsates', 'Grinds'], { severity: 'safety' }),
  tracking: check('Straight-line tracking', ['Pulls left', 'Pulls right', 'Wheel off center']),
  bearings: check('Wheel bearing noise', ['Hum rises with speed', 'Growls in a turn']),
  shudder: check('CVT or dual-clutch engagement', ['Shudders', 'Whines', 'Revs flare'], {
    severity: 'major',
    hint: 'Warm, creeping uphill on a light throttle. N/A for other transmissions.',
    only: [has.engine, has.cvt],
  }),
  vibration: check('Ride at speed', [
    'Steering wheel shakes',
    'Vibrates through the seat',
    'Vibrates under load',
  ]),
  bumps: check('Suspension over bumps', ['Front knock', 'Rear knock', 'Keeps bouncing']),
  fullLock: check('Steering at full lock', ['Joint clicks', 'Groans', 'Tire rubs', 'Binds'], {
    hint: 'Drive a slow circle each way.',
  }),
  aids: check(
    'Cruise control and driver aids',
    ['Cruise does not set', 'Lane keeping unavailable', 'Sensor fault shown'],
    { hint: 'Try only what can be tried safely.', only: [has.modernEquipment] },
  ),
  axleNoise: check(
    'Axle and driveline',
    ['Whines under load', 'Whines coasting', 'Clunks on engagement'],
    { only: [has.engine, has.drivenRear] },
  ),
});
