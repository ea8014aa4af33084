import { band } from '../catalogue/authoring';
import { body } from '../catalogue/body';
import { cabin } from '../catalogue/cabin';
import { classic as period } from '../catalogue/classic';
import { drive } from '../catalogue/drive';
import { engine } from '../catalogue/engine';
import { fluids } from '../catalogue/fluids';
import { papers, rolledOver } from '../catalogue/papers';
import { running } from '../catalogue/running';
import { truck } from '../catalogue/truck';
import { underside } from '../catalogue/underside';
import { againstPlacard, wheels } from '../catalogue/wheels';
import { section, startingTemplate } from './assemble';
import { CAUTIONS } from './cautions';
import { runs } from './runs';
import { hotRecheck, testDrive } from './sharedSections';

export const classic = startingTemplate('classic', 'Classic', [
  section('Provenance', 'papers', 2, [
    period.stamping,
    period.bodyTag,
    period.engineCodes,
    period.soldAs,
    papers.title,
    papers.ownership,
    period.odometerStatus,
    period.restoration,
    period.disagreeing,
    { ...papers.documentedOdometer, validWhen: [rolledOver()] },
    papers.keys,
    papers.airTemperature,
    cabin.flood,
  ]),
  section('Body', 'body', 1.25, [
    body.windshieldDamage,
    period.doorDrop,
    period.sightLines,
    body.gaps,
    body.finish,
    period.filler,
    body.rust,
    body.doors,
    body.hood,
    period.chrome,
    period.seals,
    body.mirrors,
    truck.cargoFloor,
    truck.tailgate,
    truck.cargoDoors,
    period.top,
    body.topOperation,
  ]),
  section(
    'Structure',
    'underside',
    2,
    [
      underside.rails,
      underside.rockers,
      underside.floor,
      period.torqueBoxes,
      period.springMounts,
      period.cowl,
      period.trunkDrops,
      period.patches,
      underside.coating,
      underside.leaks,
      ...runs.drivelineAndPipes,
    ],
    CAUTIONS.underneath,
  ),
  section('Engine bay', 'engine', 1.5, [
    engine.coldTemperature,
    period.fuelHoses,
    engine.mounts,
    ...runs.gasketsAndCooling,
    period.ignition,
    period.tank,
  ]),
  section('Battery', 'battery', 0.75, [
    period.electrics,
    period.twelveVoltResting,
    period.sixVoltResting,
    engine.battery,
  ]),
  section('Fluids', 'fluids', 0.75, Object.values(fluids)),
  section('Tires', 'tires', 1, [
    wheels.placardPressure,
    // Radials rightly run well above a placard that was written for bias-ply tires.
    { ...wheels.coldPressure, comparison: againstPlacard({ upTo: null }) },
    wheels.sparePressure,
    period.agedTires,
    wheels.matching,
    wheels.rims,
  ]),
  section(
    'Brakes and steering',
    'brakes',
    1.5,
    [
      wheels.padLining,
      period.hoseAge,
      period.masterCylinder,
      ...runs.brakeWorks,
      underside.steeringBox,
      underside.joints,
      underside.dampers,
    ],
    CAUTIONS.underneath,
  ),
  section(
    'Cold start',
    'start',
    1.25,
    [period.twelveVoltCranking, running.coldStart, period.choke, running.noise, running.smoke],
    CAUTIONS.running,
  ),
  section(
    'Running checks',
    'climate',
    1,
    [
      period.twelveVoltCharging,
      period.sixVoltCharging,
      underside.steeringBoxPlay,
      period.coldVent,
      {
        ...cabin.cooling,
        oftenAbsent: true,
        hint: 'Every vent should soon feel cold. N/A with none.',
      },
      cabin.heating,
    ],
    CAUTIONS.running,
  ),
  section('Cabin and wiring', 'cabin', 0.75, [
    period.loom,
    cabin.gauges,
    ...runs.lampsAndWipers,
    period.heaterCore,
    period.belts,
    cabin.seats,
    cabin.windows,
  ]),
  testDrive(
    [
      period.walkingStop,
      drive.power,
      drive.shifting,
      drive.clutch,
      drive.braking,
      drive.tracking,
      drive.axleNoise,
      drive.bearings,
      truck.fourWheelDrive,
      drive.distance,
      drive.topSpeed,
    ],
    1.25,
  ),
  hotRecheck([
    ...runs.hotByGauge,
    // A sound prewar engine makes far less than a modern one.
    { ...running.compression, pass: band([40, null]) },
    running.freshLeaks,
    running.hotRestart,
  ]),
]);
