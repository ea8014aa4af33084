import { catalogue, check, fluid, measure, reference } from './authoring';
import { HEATER_WEATHER } from './cabin';
import { drive } from './drive';
import { has } from './has';

export const electric = catalogue('electric', {
  warrantyMonths: reference('Battery warranty time left', 'months', {
    plausible: [0, 180],
    hint: 'Counted from the date of first sale. Enter 0 if it has ended.',
    only: [has.highVoltage],
  }),
  warrantyDistance: reference('Battery warranty distance left', 'mi', {
    plausible: [0, 300_000],
    hint: 'The distance at which it ends, less today’s odometer.',
    only: [has.highVoltage],
  }),
  warrantyTransfer: check(
    'Warranty transfer',
    ['Void with a branded title', 'First owner only', 'Seller’s word only'],
    { only: [has.highVoltage], hint: 'Ask a dealer, by VIN. Pass if it goes to the buyer.' },
  ),
  paidFeatures: check(
    'Transfer of paid features',
    ['Subscription only', 'Tied to the seller', 'Restricted by the title'],
    {
      severity: 'minor',
      hint: 'Read them on the car’s screen. Pass if they stay.',
      only: [has.noEngine],
    },
  ),
  account: check(
    'Owner’s app account',
    ['In another name', 'Still leased', 'Phone keys still paired'],
    { severity: 'minor', hint: 'See the seller’s app. Pass if they can hand it over.' },
  ),
  lowVoltage: measure('Low-voltage battery, car asleep', 'V', {
    decimals: 2,
    plausible: [0, 60],
    pass: [12.2, null],
    failOutside: [11.8, null],
    maker: { gives: 'min', advisoryPast: 0, failPast: 0.5 },
    severity: 'minor',
    hint: 'At its posts, before the car wakes. Note its chemistry.',
    notes: ['Needed a jump start', 'Swollen case', 'Replacement alert shown'],
  }),
  converter: measure('DC-DC converter output', 'V', {
    decimals: 2,
    plausible: [0, 60],
    pass: [12.5, null],
    failOutside: [12, null],
    maker: { gives: 'range', advisoryPast: 0, failPast: 0.5 },
    severity: 'major',
    hint: 'At the low-voltage battery, with the car in Ready.',
    notes: ['Not charging', 'Unsteady'],
    only: [has.highVoltage],
    caution: 'Fans and belts can start by themselves in Ready. Touch nothing orange.',
  }),
  pumps: check(
    'Coolant pumps, valves and hoses',
    ['Pump noisy', 'Dried coolant at a valve', 'Hose chafed'],
    { hint: 'Under the hood: look for crust, listen for grinding.' },
  ),
  radiators: check(
    'Radiator, condenser and shutters',
    ['Packed with leaves', 'Shutter stuck', 'Fins crushed'],
    { hint: 'Look in the lower grille for leaves or crushed fins.' },
  ),
  coolant: fluid('Electric drive coolant', ['Wrong type', 'Cloudy', 'One loop low'], {
    severity: 'major',
    hint: 'Every loop, through the side of its tank. Leave sealed caps shut.',
    only: [has.highVoltage],
  }),
  sensors: check('Cameras and sensors', ['Lens fogged', 'Sensor pushed in', 'Painted over'], {
    hint: 'Look at each lens and sensor for fog, cracks or paint.',
  }),
  glassRoof: check('Roof glass and seals', ['Cracked', 'Chipped', 'Seal lifting'], {
    oftenAbsent: true,
    hint: 'Look for cracks and lifting seals. N/A if it is metal.',
    only: [has.fixedRoof],
  }),
  handles: check(
    'Door handles and powered lids',
    ['Handle does not extend', 'Lid stalls', 'Window does not drop'],
    { only: [has.noEngine], hint: 'Work each one twice. None should stall or stick.' },
  ),
  tireRating: check(
    'Tire size and load rating',
    ['Load index too low', 'Mixed types', 'Wrong size'],
    { hint: 'Each sidewall’s rating must meet the door label’s.' },
  ),
  discRust: check(
    'Friction brakes',
    ['Rust on the swept face', 'Slide pins seized', 'Pads stuck'],
    {
      hint: 'Look through the wheels for rusty rotor faces.',
      only: [has.discs],
      searchTerms: ['rotors'],
    },
  ),
  driveUnits: check('Drive units and mounts', ['Oil leaking', 'Coolant at a seal', 'Mount split'], {
    severity: 'major',
    only: [has.noEngine],
    hint: 'Between the driven wheels: look for oil, split rubber.',
  }),
  heat: measure('Vent temperature, electric heat', '°F', {
    plausible: [0, 200],
    pass: [90, null],
    failOutside: [70, null],
    validWhen: HEATER_WEATHER,
    hint: 'Center vent, full heat, recirculating, after ten minutes.',
    notes: ['No heat', 'Heat pump loud', 'Slow to warm'],
    sameFaultAs: 'cabin.heating',
    only: [has.chargePort],
    variantOf: 'cabin.hotVent',
    searchTerms: ['heater'],
  }),
  releases: check('Manual door releases', ['Does not open', 'Cable loose', 'Cover missing'], {
    severity: 'safety',
    hint: 'Each must open its door. N/A with ordinary latches.',
    only: [has.noEngine],
    caution: 'Ask, and lower the window first, or the glass can break.',
  }),
  software: check(
    'Software and connection',
    ['Update fails', 'Long out of date', 'Modem no longer supported'],
    { severity: 'minor', hint: 'Open the update screen. Look for errors or no signal.' },
  ),
  consumption: reference('Consumption on the drive', 'Wh/mi', {
    plausible: [-500, 1500],
    hint: 'From the trip display, reset as you start out.',
    only: [has.noEngine],
  }),
  power: check('Electric acceleration', ['Power limited', 'Shudders', 'Cuts out'], {
    severity: 'major',
    only: [has.chargePort],
    variantOf: 'drive.power',
    hint: 'Speed up firmly. It should not shudder or cut out.',
  }),
  regeneration: check(
    'Regenerative braking',
    ['Weak', 'Does not work', 'Jerks as the brakes take over'],
    {
      hint: 'Lift off: it should slow, unless full or very cold.',
      only: [has.highVoltage],
    },
  ),
  frictionBraking: {
    ...drive.braking,
    label: 'Friction braking from speed',
    hint: 'Brake hard, once. It should not pull or grind.',
  },
  driveNoise: check('Drive unit noise', ['Loud whine', 'Milling sound', 'Clunks on engagement'], {
    severity: 'major',
    only: [has.highVoltage],
    hint: 'Audio off, listen for grinding or clunks.',
  }),
  pedestrianSound: check('Pedestrian warning sound', ['Silent', 'Speaker unplugged'], {
    hint: 'Creep, window down: it should hum. N/A if it has none.',
    only: [has.highVoltage],
  }),
  newAlerts: check(
    'Dash after the drive',
    ['New battery alert', 'New cooling alert', 'New driver aid alert'],
    {
      severity: 'major',
      only: [has.highVoltage],
      variantOf: 'running.newLamps',
      hint: 'Read the alert list again. Pass if nothing is new.',
    },
  ),
  freshLeaks: check('Underside after the drive', ['Coolant dripping', 'Gear oil dripping'], {
    hint: 'Look from the side. Pass if nothing but water drips.',
  }),
  engineRuns: check(
    'Engine start',
    ['Does not start', 'Shakes when cold', 'Stale fuel warning', 'Already warm on arrival'],
    {
      severity: 'major',
      hint: 'Unplug, then use hold mode. It should run smoothly.',
      only: [has.hybridDrive],
      caution: 'Outdoors only. In Ready it starts by itself: switch off before reaching in.',
    },
  ),
  batteryFan: check('Hybrid battery fan and vent', ['Vent blocked', 'Filter clogged', 'Fan loud'], {
    hint: 'By the rear seat: look for lint, listen for a roar.',
    only: [has.hybridDrive],
  }),
  chargeSwing: check(
    'Hybrid charge gauge on the drive',
    ['Swings fast', 'Stays low', 'Never fills'],
    {
      severity: 'major',
      hint: 'Fast swings from full to empty mean a weak pack.',
      only: [has.hybridDrive],
    },
  ),
  handover: check(
    'Engine start and stop on the move',
    ['Shakes as it starts', 'Clunks', 'Never shuts off'],
    { hint: 'Feel for a shake or clunk as the engine comes on.', only: [has.hybridDrive] },
  ),
});
