import { body } from '../catalogue/body';
import { cabin } from '../catalogue/cabin';
import { drive } from '../catalogue/drive';
import { electric } from '../catalogue/electric';
import { engine } from '../catalogue/engine';
import { fluids } from '../catalogue/fluids';
import { imported } from '../catalogue/imported';
import { papers } from '../catalogue/papers';
import { running } from '../catalogue/running';
import { traction } from '../catalogue/traction';
import { underside } from '../catalogue/underside';
import { wheels } from '../catalogue/wheels';
import { section, startingTemplate } from './assemble';
import { CAUTIONS } from './cautions';
import { runs } from './runs';
import { charging, testDrive, tractionBattery } from './sharedSections';

export const ev = startingTemplate('ev', 'EV, PHEV', [
  section('History', 'papers', 2, [
    ...runs.firstFigures,
    electric.warrantyMonths,
    electric.warrantyDistance,
    papers.vinMatch,
    papers.title,
    papers.ownership,
    papers.service,
    papers.history,
    electric.warrantyTransfer,
    electric.paidFeatures,
    electric.account,
    cabin.flood,
  ]),
  section('Front compartment', 'tools', 1.25, [
    electric.lowVoltage,
    electric.converter,
    { ...engine.batteryAge, label: 'Low-voltage battery age' },
    traction.orangeCables,
    electric.pumps,
    electric.radiators,
    engine.wiring,
    engine.aprons,
  ]),
  tractionBattery,
  section('Fluids', 'fluids', 1, [
    electric.coolant,
    fluids.brake,
    fluids.brakeMoisture,
    fluids.freezePoint,
  ]),
  section('Hybrid engine', 'engine', 1.25, [
    fluids.oil,
    fluids.coolant,
    fluids.transmission,
    engine.oilCoolantMix,
    engine.valveCover,
    engine.hoses,
    electric.engineRuns,
    running.engineLamp,
    running.noise,
    running.smoke,
    running.fuelTrim,
  ]),
  charging,
  section('Body', 'body', 1, [
    ...runs.outerPanels,
    body.doors,
    electric.handles,
    electric.sensors,
    electric.glassRoof,
    ...runs.cargoAndTop,
    body.glassDates,
    ...runs.lampsAndWipers,
    body.mirrors,
  ]),
  section('Tires', 'tires', 1, [
    wheels.placardPressure,
    wheels.coldPressure,
    electric.tireRating,
    wheels.sidewalls,
    wheels.rims,
    wheels.jack,
  ]),
  section('Brakes', 'brakes', 1.25, [wheels.padLining, electric.discRust, ...runs.brakeWorks]),
  section(
    'Underside and pack',
    'underside',
    2,
    [
      traction.dent,
      traction.packCase,
      traction.liftPoints,
      traction.fittings,
      electric.driveUnits,
      underside.rails,
      underside.subframes,
      underside.joints,
      underside.bushings,
      underside.boots,
      underside.dampers,
      underside.lines,
      underside.brakeLines,
      underside.leaks,
      underside.exhaust,
      underside.converter,
    ],
    CAUTIONS.underneath,
  ),
  section('Cabin', 'cabin', 0.75, [
    cabin.coldVent,
    electric.heat,
    cabin.steeringPlay,
    cabin.cooling,
    cabin.heating,
    running.airbagLamp,
    running.absLamp,
    running.pressureLamp,
    cabin.belts,
    cabin.airbags,
    cabin.seats,
    cabin.rearCompartment,
    electric.batteryFan,
    cabin.windows,
    electric.releases,
    cabin.gauges,
    cabin.blower,
    cabin.screens,
    electric.software,
  ]),
  testDrive([
    electric.pedestrianSound,
    electric.power,
    electric.handover,
    electric.chargeSwing,
    drive.clutch,
    electric.regeneration,
    electric.frictionBraking,
    electric.driveNoise,
    drive.tracking,
    drive.vibration,
    drive.bumps,
    drive.bearings,
    imported.allWheelDrive,
    drive.aids,
    drive.distance,
    drive.topSpeed,
    electric.consumption,
  ]),
  section('Recheck', 'recheck', 1.25, [wheels.brakeHeat, electric.newAlerts, electric.freshLeaks]),
]);
