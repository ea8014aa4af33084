import { body } from '../catalogue/body';
import { cabin } from '../catalogue/cabin';
import { diesel } from '../catalogue/diesel';
import { drive } from '../catalogue/drive';
import { electric } from '../catalogue/electric';
import { engine } from '../catalogue/engine';
import { fluids } from '../catalogue/fluids';
import { has } from '../catalogue/has';
import { imported } from '../catalogue/imported';
import { papers } from '../catalogue/papers';
import { towing } from '../catalogue/towing';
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

export const pickup = startingTemplate('pickup', 'Pickup, van', [
  section('History', 'papers', 2, [
    ...runs.firstFigures,
    truck.weightRating,
    truck.engineHours,
    truck.idleHours,
    papers.vinMatch,
    papers.title,
    papers.ownership,
    papers.service,
    papers.history,
    truck.workHistory,
    cabin.flood,
  ]),
  section('Engine bay', 'engine', 1.5, [
    engine.coldTemperature,
    engine.restingVoltage,
    truck.secondBattery,
    engine.ratedAmps,
    engine.measuredAmps,
    engine.batteryAge,
    engine.mounts,
    ...runs.gasketsAndCooling,
    traction.orangeCables,
  ]),
  section('Fluids', 'fluids', 1, [electric.coolant, ...Object.values(fluids)]),
  section('Diesel', 'fuel', 1.5, [
    diesel.urea,
    diesel.oilDilution,
    diesel.fuelFilter,
    diesel.turbo,
    diesel.emissions,
    diesel.tuner,
    diesel.preheat,
  ]),
  coldStart,
  tractionBattery,
  charging,
  section('Body and cargo', 'body', 0.75, [
    body.windshieldDamage,
    body.gaps,
    body.bumpers,
    body.hood,
    body.doors,
    truck.cabCorners,
    { ...body.rust, appliesTo: has.noBed },
    truck.roofSeams,
    truck.cargoFloor,
    truck.tailgate,
    truck.cargoDoors,
    body.trunk,
    body.topOperation,
    body.topFabric,
    truck.upfit,
    ...runs.lampsAndWipers,
    body.mirrors,
  ]),
  section('Tires', 'tires', 1.25, [
    wheels.placardPressure,
    wheels.coldPressure,
    truck.innerPressure,
    wheels.sparePressure,
    truck.loadRange,
    truck.duals,
    wheels.sidewalls,
    wheels.rims,
    truck.spareWinch,
    { ...wheels.jack, appliesTo: has.noSpare },
  ]),
  brakes,
  section(
    'Frame and axles',
    'underside',
    2,
    [
      underside.steeringBoxPlay,
      underside.rails,
      truck.framePoints,
      truck.cabMounts,
      underside.floor,
      underside.steeringBox,
      underside.joints,
      underside.bushings,
      underside.boots,
      truck.leafSprings,
      underside.leaks,
      underside.driveshafts,
      underside.axles,
      truck.transferCase,
      truck.axleOil,
      ...runs.pipesAndPack,
    ],
    CAUTIONS.underneath,
  ),
  section('Towing', 'towing', 0.75, [
    towing.socketVoltage,
    towing.socketLamps,
    towing.hitch,
    towing.bedHitch,
    towing.controller,
  ]),
  section('Cabin', 'cabin', 0.5, [
    cabin.coldVent,
    electric.heat,
    cabin.cooling,
    cabin.heating,
    ...runs.seatsAndControls,
  ]),
  testDrive([
    ...runs.pullingAndStopping,
    truck.shimmy,
    drive.axleNoise,
    drive.bearings,
    truck.fourWheelDrive,
    imported.allWheelDrive,
    drive.distance,
    drive.topSpeed,
  ]),
  hotRecheck([...runs.hotByScanTool, ...runs.lastLook]),
]);
