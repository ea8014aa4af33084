import { body } from '../catalogue/body';
import { cabin } from '../catalogue/cabin';
import { diesel } from '../catalogue/diesel';
import { drive } from '../catalogue/drive';
import { electric } from '../catalogue/electric';
import { engine } from '../catalogue/engine';
import { fluids } from '../catalogue/fluids';
import { imported } from '../catalogue/imported';
import { papers } from '../catalogue/papers';
import { running } from '../catalogue/running';
import { traction } from '../catalogue/traction';
import { truck } from '../catalogue/truck';
import { underside } from '../catalogue/underside';
import { wheels } from '../catalogue/wheels';
import { section, startingTemplate } from './assemble';
import { CAUTIONS } from './cautions';
import { runs } from './runs';
import {
  brakes,
  charging,
  coldStart,
  hotRecheck,
  testDrive,
  tractionBattery,
} from './sharedSections';

export const sedan = startingTemplate('sedan', 'Sedan, hatch, SUV', [
  section('History', 'papers', 2, [
    ...runs.firstFigures,
    papers.vinMatch,
    papers.title,
    papers.ownership,
    papers.advert,
    papers.service,
    papers.history,
    papers.emissionsTest,
    cabin.flood,
  ]),
  section('Engine bay', 'engine', 1.5, [
    engine.coldTemperature,
    engine.restingVoltage,
    engine.ratedAmps,
    engine.measuredAmps,
    engine.batteryAge,
    imported.beltAge,
    engine.mounts,
    ...runs.gasketsAndCooling,
    engine.battery,
    engine.intake,
    engine.wiring,
    traction.orangeCables,
    engine.aprons,
    diesel.emissions,
    diesel.preheat,
  ]),
  section('Fluids', 'fluids', 1, [electric.coolant, ...Object.values(fluids)]),
  coldStart,
  tractionBattery,
  charging,
  section('Body', 'body', 1, [
    ...runs.outerPanels,
    body.hood,
    body.doors,
    ...runs.cargoAndTop,
    body.glassDates,
    ...runs.lampsAndWipers,
    body.mirrors,
  ]),
  section('Tires', 'tires', 1, [
    wheels.placardPressure,
    wheels.coldPressure,
    wheels.sparePressure,
    wheels.matching,
    wheels.sidewalls,
    wheels.rims,
    wheels.jack,
  ]),
  brakes,
  section(
    'Underside',
    'underside',
    1.5,
    [
      underside.rails,
      underside.rockers,
      underside.floor,
      underside.subframes,
      underside.leaks,
      underside.joints,
      underside.bushings,
      underside.boots,
      underside.driveshafts,
      underside.axles,
      underside.dampers,
      ...runs.pipesAndPack,
    ],
    CAUTIONS.underneath,
  ),
  section('Cabin', 'cabin', 0.75, [
    cabin.coldVent,
    electric.heat,
    cabin.steeringPlay,
    cabin.cooling,
    cabin.heating,
    ...runs.seatsAndControls,
    cabin.headliner,
  ]),
  testDrive([
    drive.fullLock,
    drive.shudder,
    ...runs.pullingAndStopping,
    drive.bumps,
    drive.bearings,
    drive.axleNoise,
    imported.allWheelDrive,
    truck.fourWheelDrive,
    drive.aids,
    drive.distance,
    drive.topSpeed,
  ]),
  hotRecheck([...runs.hotByScanTool, running.fan, ...runs.lastLook]),
]);
