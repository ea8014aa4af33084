import { traction } from '../catalogue/traction';
import { section } from './assemble';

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
