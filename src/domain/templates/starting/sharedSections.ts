import { electric } from '../catalogue/electric';
import { running } from '../catalogue/running';
import { traction } from '../catalogue/traction';
import { wheels } from '../catalogue/wheels';
import type { TemplateItem, TemplateSection } from '../template';
import { section } from './assemble';
import { CAUTIONS } from './cautions';
import { runs } from './runs';

export const tractionBattery = section('Traction battery', 'battery', 2, [
  traction.ready,
  traction.alerts,
  traction.charge,
  traction.range,
  traction.ratedRange,
  traction.health,
  traction.cellSpread,
  traction.healthMethod,
]);

export const charging = section('Charging', 'charging', 1.5, [
  traction.cables,
  traction.portPins,
  traction.portLatch,
  traction.acCharge,
  traction.acPower,
  traction.dcCharge,
]);

export const coldStart = section(
  'Cold start',
  'start',
  1.25,
  [
    running.crankingVoltage,
    running.chargingVoltage,
    electric.converter,
    running.engineLamp,
    running.airbagLamp,
    running.absLamp,
    running.pressureLamp,
    running.otherLamps,
    running.coldStart,
    running.noise,
    running.smoke,
  ],
  CAUTIONS.running,
);

export const brakes = section('Brakes', 'brakes', 1.25, [wheels.padLining, ...runs.brakeWorks]);

export function testDrive(items: TemplateItem[], weight = 1.5): TemplateSection {
  return section('Test drive', 'drive', weight, items, CAUTIONS.drive);
}

export function hotRecheck(items: TemplateItem[]): TemplateSection {
  return section('Hot recheck', 'recheck', 1.25, items, CAUTIONS.hot);
}
