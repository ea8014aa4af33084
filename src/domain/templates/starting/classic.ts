import { body } from '../catalogue/body';
import { cabin } from '../catalogue/cabin';
import { classic as period } from '../catalogue/classic';
import { drive } from '../catalogue/drive';
import { engine } from '../catalogue/engine';
import { fluids } from '../catalogue/fluids';
import { papers } from '../catalogue/papers';
import { running } from '../catalogue/running';
import { underside } from '../catalogue/underside';
import { wheels } from '../catalogue/wheels';
import { section, startingTemplate } from './assemble';

export const classic = startingTemplate('classic', 'Classic', [
  section('Provenance', 'papers', 1.25, [
    papers.documentedOdometer,
    papers.keys,
    papers.airTemperature,
    period.stamping,
    period.engineCodes,
    papers.title,
  ]),
  section('Body', 'body', 1, [
    body.windshieldDamage,
    body.gaps,
    body.finish,
    body.rust,
    body.doors,
  ]),
  section('Structure', 'underside', 2, [
    underside.rails,
    underside.rockers,
    underside.floor,
    underside.lines,
  ]),
  section('Engine bay', 'engine', 1.5, Object.values(engine)),
  section('Fluids', 'fluids', 1, Object.values(fluids)),
  section('Tires', 'tires', 1, [
    wheels.placardPressure,
    wheels.coldPressure,
    wheels.matching,
    wheels.sidewalls,
  ]),
  section('Brakes', 'brakes', 1.25, [
    wheels.padLining,
    wheels.brakeHoses,
    wheels.pedal,
    wheels.parkingBrake,
  ]),
  section('Cold start', 'start', 1, [
    running.crankingVoltage,
    running.chargingVoltage,
    running.coldStart,
    running.noise,
    running.smoke,
  ]),
  section('Cabin', 'cabin', 0.5, [cabin.hotVent, cabin.belts, cabin.seats, cabin.windows]),
  section('Test drive', 'drive', 1.25, Object.values(drive)),
]);
