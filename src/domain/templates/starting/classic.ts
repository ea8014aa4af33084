import { band } from '../catalogue/authoring';
import { body } from '../catalogue/body';
import { cabin } from '../catalogue/cabin';
import { classic as period } from '../catalogue/classic';
import { drive } from '../catalogue/drive';
import { engine } from '../catalogue/engine';
import { fluids } from '../catalogue/fluids';
import { papers, rolledOver } from '../catalogue/papers';
import { running } from '../catalogue/running';
import { underside } from '../catalogue/underside';
import { againstPlacard, wheels } from '../catalogue/wheels';
import { section, startingTemplate } from './assemble';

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
    period.top,
  ]),
  section('Structure', 'underside', 2, [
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
    underside.driveshafts,
    underside.axles,
    underside.lines,
    underside.exhaust,
  ]),
  section('Engine bay', 'engine', 1.5, [
    engine.coldTemperature,
    period.fuelHoses,
    engine.mounts,
    engine.valveCover,
    engine.belt,
    engine.hoses,
    engine.radiator,
    engine.oilCoolantMix,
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
  section('Brakes and steering', 'brakes', 1.5, [
    wheels.padLining,
    period.hoseAge,
    period.masterCylinder,
    wheels.brakeHoses,
    period.drums,
    wheels.pedal,
    wheels.parkingBrake,
    underside.steeringBox,
    underside.joints,
    underside.dampers,
  ]),
  section('Cold start', 'start', 1.25, [
    period.twelveVoltCranking,
    running.coldStart,
    period.choke,
    running.noise,
    running.smoke,
  ]),
  section('Running checks', 'climate', 1, [
    period.twelveVoltCharging,
    period.sixVoltCharging,
    underside.steeringBoxPlay,
    period.coldVent,
    cabin.cooling,
    cabin.heating,
  ]),
  section('Cabin and wiring', 'cabin', 0.75, [
    period.loom,
    cabin.gauges,
    body.headlamps,
    body.signalLamps,
    body.wipers,
    period.heaterCore,
    period.belts,
    cabin.seats,
  ]),
  section('Test drive', 'drive', 1.25, [
    period.walkingStop,
    drive.power,
    drive.shifting,
    drive.braking,
    drive.tracking,
    drive.axleNoise,
    drive.distance,
    drive.topSpeed,
  ]),
  section('Hot recheck', 'recheck', 1.25, [
    wheels.brakeHeat,
    running.oilPressure,
    running.gaugeTemperature,
    running.idleSpeed,
    running.vacuum,
    running.engagementDelay,
    cabin.hotVent,
    // A sound prewar engine makes far less than a modern one.
    { ...running.compression, pass: band([40, null]) },
    running.freshLeaks,
    running.hotRestart,
  ]),
]);
