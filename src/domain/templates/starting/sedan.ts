import { body } from '../catalogue/body';
import { cabin } from '../catalogue/cabin';
import { drive } from '../catalogue/drive';
import { engine } from '../catalogue/engine';
import { fluids } from '../catalogue/fluids';
import { papers } from '../catalogue/papers';
import { running } from '../catalogue/running';
import { underside } from '../catalogue/underside';
import { wheels } from '../catalogue/wheels';
import { section, startingTemplate } from './assemble';

export const sedan = startingTemplate('sedan', 'Sedan, hatch, SUV', [
  section('Documents', 'papers', 1, [
    papers.documentedOdometer,
    papers.keys,
    papers.airTemperature,
    papers.vinMatch,
    papers.title,
    papers.advert,
    papers.service,
  ]),
  section('Engine bay', 'engine', 1.5, Object.values(engine)),
  section('Fluids', 'fluids', 1, Object.values(fluids)),
  section('Cold start', 'start', 1.25, [
    running.crankingVoltage,
    running.chargingVoltage,
    running.engineLamp,
    running.airbagLamp,
    running.absLamp,
    running.coldStart,
    running.noise,
    running.smoke,
  ]),
  section('Body', 'body', 1, Object.values(body)),
  section('Tires', 'tires', 1, [
    wheels.placardPressure,
    wheels.coldPressure,
    wheels.matching,
    wheels.sidewalls,
    wheels.rims,
  ]),
  section('Brakes', 'brakes', 1.25, [
    wheels.padLining,
    wheels.brakeHoses,
    wheels.pedal,
    wheels.parkingBrake,
  ]),
  section('Underside', 'underside', 1.5, Object.values(underside)),
  section('Cabin', 'cabin', 0.75, Object.values(cabin)),
  section('Test drive', 'drive', 1.5, Object.values(drive)),
  section('Hot recheck', 'recheck', 1.25, [
    running.idleSpeed,
    running.coolantTemperature,
    running.fuelTrim,
    running.engagementDelay,
    running.freshLeaks,
    running.hotRestart,
    running.newLamps,
  ]),
]);
