import { body } from '../catalogue/body';
import { cabin } from '../catalogue/cabin';
import { drive } from '../catalogue/drive';
import { engine } from '../catalogue/engine';
import { fluids } from '../catalogue/fluids';
import { imported } from '../catalogue/imported';
import { papers } from '../catalogue/papers';
import { running } from '../catalogue/running';
import { underside } from '../catalogue/underside';
import { wheels } from '../catalogue/wheels';
import { section, startingTemplate } from './assemble';

export const jdm = startingTemplate('import', 'Import, JDM', [
  section('Import papers', 'papers', 1.5, [
    imported.chassisNumber,
    imported.stamping,
    papers.title,
    imported.entryPapers,
    papers.service,
    imported.auctionGrade,
    imported.auctionOdometer,
    imported.exportOdometer,
    imported.entryAge,
    papers.keys,
    papers.airTemperature,
  ]),
  section('Engine bay', 'engine', 1.5, [
    engine.coldTemperature,
    engine.restingVoltage,
    imported.beltAge,
    imported.engineCode,
    engine.valveCover,
    engine.hoses,
    engine.radiator,
    engine.oilCoolantMix,
    imported.turbo,
    imported.towers,
    engine.aprons,
  ]),
  section('Fluids', 'fluids', 1, Object.values(fluids)),
  section('Modifications', 'tools', 1, [
    imported.clearance,
    imported.management,
    imported.suspension,
    imported.cage,
    imported.addedWiring,
    underside.converter,
  ]),
  section('Cold start', 'start', 1.25, [
    running.crankingVoltage,
    running.chargingVoltage,
    running.engineLamp,
    running.coldStart,
    running.noise,
    running.smoke,
    imported.selfDiagnosis,
  ]),
  section('Body', 'body', 1, [
    body.windshieldDamage,
    imported.auctionMap,
    body.gaps,
    body.finish,
    body.rust,
    body.trunk,
    imported.aero,
    imported.beam,
    body.headlamps,
    body.signalLamps,
  ]),
  section('Tires', 'tires', 1, [
    wheels.placardPressure,
    wheels.coldPressure,
    wheels.sparePressure,
    imported.tireMarkings,
    wheels.sidewalls,
    imported.fitment,
  ]),
  section('Brakes', 'brakes', 1.25, [
    wheels.padLining,
    wheels.brakeHoses,
    wheels.pedal,
    wheels.parkingBrake,
  ]),
  section('Underside', 'underside', 2, [
    imported.sills,
    underside.rails,
    underside.floor,
    underside.coating,
    underside.subframes,
    underside.joints,
    underside.boots,
    underside.axles,
    underside.lines,
  ]),
  section('Cabin', 'cabin', 0.75, [
    cabin.coldVent,
    cabin.hotVent,
    cabin.steeringPlay,
    imported.cluster,
    cabin.wear,
    cabin.belts,
    cabin.flood,
    cabin.windows,
  ]),
  section('Test drive', 'drive', 1.5, [
    drive.power,
    drive.shifting,
    drive.braking,
    drive.tracking,
    imported.allWheelDrive,
    imported.rearSteering,
    imported.boost,
    drive.distance,
    drive.topSpeed,
  ]),
  section('Hot recheck', 'recheck', 1.25, [
    running.freshLeaks,
    running.hotRestart,
    wheels.brakeHeat,
    running.gaugeTemperature,
    running.oilPressure,
    running.idleSpeed,
    running.vacuum,
    running.engagementDelay,
    running.compression,
  ]),
]);
