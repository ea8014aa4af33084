import { body } from '../catalogue/body';
import { cabin } from '../catalogue/cabin';
import { diesel } from '../catalogue/diesel';
import { drive } from '../catalogue/drive';
import { engine } from '../catalogue/engine';
import { fluids } from '../catalogue/fluids';
import { imported } from '../catalogue/imported';
import { papers } from '../catalogue/papers';
import { running } from '../catalogue/running';
import { truck } from '../catalogue/truck';
import { underside } from '../catalogue/underside';
import { againstPlacard, wheels } from '../catalogue/wheels';
import { section, startingTemplate } from './assemble';
import { CAUTIONS } from './cautions';
import { runs } from './runs';
import { brakes, hotRecheck, testDrive } from './sharedSections';

export const jdm = startingTemplate('import', 'Import, JDM', [
  section('Import history', 'papers', 2, [
    imported.chassisNumber,
    imported.stamping,
    papers.title,
    papers.ownership,
    imported.titleOdometer,
    imported.entryPapers,
    papers.service,
    imported.auctionGrade,
    imported.auctionOdometer,
    imported.exportOdometer,
    imported.entryAge,
    papers.keys,
    papers.airTemperature,
    cabin.flood,
  ]),
  section('Engine bay', 'engine', 1.5, [
    engine.coldTemperature,
    engine.restingVoltage,
    {
      ...imported.beltAge,
      hint: 'From an invoice or the cover’s sticker, which may give a Japanese era year. N/A with a chain.',
    },
    imported.engineCode,
    ...runs.gasketsAndCooling,
    imported.turbo,
    imported.towers,
    engine.aprons,
    diesel.emissions,
    diesel.preheat,
  ]),
  section('Fluids', 'fluids', 1, Object.values(fluids)),
  section(
    'Modifications',
    'tools',
    1,
    [
      imported.clearance,
      imported.management,
      imported.suspension,
      imported.cage,
      imported.addedWiring,
      underside.converter,
    ],
    CAUTIONS.underneath,
  ),
  section(
    'Cold start',
    'start',
    1.25,
    [
      running.crankingVoltage,
      running.chargingVoltage,
      running.engineLamp,
      running.airbagLamp,
      running.absLamp,
      running.otherLamps,
      running.coldStart,
      running.noise,
      running.smoke,
      imported.selfDiagnosis,
    ],
    CAUTIONS.running,
  ),
  section('Body', 'body', 1, [
    body.windshieldDamage,
    imported.auctionMap,
    body.gaps,
    body.finish,
    body.rust,
    body.doors,
    ...runs.cargoAndTop,
    imported.aero,
    imported.beam,
    ...runs.lampsAndWipers,
  ]),
  section('Tires', 'tires', 1, [
    imported.placardPressure,
    {
      ...wheels.coldPressure,
      comparison: againstPlacard({ placard: imported.placardPressure.id }),
    },
    wheels.sparePressure,
    imported.tireMarkings,
    wheels.sidewalls,
    imported.fitment,
  ]),
  brakes,
  section(
    'Underside',
    'underside',
    2,
    [
      imported.sills,
      underside.rails,
      underside.floor,
      underside.coating,
      underside.subframes,
      underside.leaks,
      underside.joints,
      underside.dampers,
      underside.boots,
      ...runs.drivelineAndPipes,
    ],
    CAUTIONS.underneath,
  ),
  section('Cabin', 'cabin', 0.75, [
    cabin.coldVent,
    cabin.steeringPlay,
    cabin.cooling,
    cabin.heating,
    imported.cluster,
    cabin.wear,
    cabin.belts,
    cabin.seats,
    cabin.windows,
    cabin.gauges,
  ]),
  testDrive([
    drive.power,
    drive.shifting,
    drive.clutch,
    drive.braking,
    drive.tracking,
    drive.bearings,
    imported.allWheelDrive,
    truck.fourWheelDrive,
    imported.rearSteering,
    imported.boost,
    drive.distance,
    drive.topSpeed,
  ]),
  hotRecheck([
    ...runs.hotByGauge,
    running.compression,
    truck.blowBy,
    running.freshLeaks,
    running.hotRestart,
  ]),
]);
