import { body } from '../catalogue/body';
import { cabin } from '../catalogue/cabin';
import { classic } from '../catalogue/classic';
import { drive } from '../catalogue/drive';
import { electric } from '../catalogue/electric';
import { engine } from '../catalogue/engine';
import { papers } from '../catalogue/papers';
import { running } from '../catalogue/running';
import { traction } from '../catalogue/traction';
import { truck } from '../catalogue/truck';
import { underside } from '../catalogue/underside';
import { wheels } from '../catalogue/wheels';

/** Items that follow one another on several lists. */
export const runs = {
  seatsAndControls: [
    cabin.belts,
    cabin.airbags,
    cabin.wear,
    cabin.seats,
    cabin.rearCompartment,
    electric.batteryFan,
    cabin.windows,
    cabin.gauges,
    cabin.blower,
    cabin.screens,
  ],
  pullingAndStopping: [
    drive.power,
    electric.power,
    drive.shifting,
    drive.clutch,
    electric.handover,
    electric.chargeSwing,
    electric.regeneration,
    drive.braking,
    drive.tracking,
    drive.vibration,
  ],
  hotByGauge: [
    wheels.brakeHeat,
    running.oilPressure,
    running.gaugeTemperature,
    running.idleSpeed,
    running.vacuum,
    running.engagementDelay,
    cabin.hotVent,
  ],
  hotByScanTool: [
    wheels.brakeHeat,
    running.idleSpeed,
    running.coolantTemperature,
    running.fuelTrim,
    running.engagementDelay,
    cabin.hotVent,
  ],
  lastLook: [
    truck.blowBy,
    running.freshLeaks,
    running.hotRestart,
    running.newLamps,
    electric.newAlerts,
  ],
  gasketsAndCooling: [
    engine.valveCover,
    engine.belt,
    engine.hoses,
    engine.radiator,
    engine.oilCoolantMix,
  ],
  brakeWorks: [
    wheels.brakeHoses,
    wheels.drumHoses,
    classic.drums,
    wheels.pedal,
    wheels.parkingBrake,
  ],
  pipesAndPack: [
    underside.lines,
    underside.brakeLines,
    underside.exhaust,
    underside.converter,
    traction.packCase,
    electric.driveUnits,
  ],
  cargoAndTop: [
    body.trunk,
    truck.cargoFloor,
    truck.tailgate,
    truck.cargoDoors,
    body.topOperation,
    body.topFabric,
  ],
  lampsAndWipers: [body.headlamps, body.signalLamps, body.wipers],
  firstFigures: [papers.documentedOdometer, papers.keys, papers.airTemperature],
  outerPanels: [body.windshieldDamage, body.gaps, body.finish, body.rust, body.bumpers],
  drivelineAndPipes: [
    underside.driveshafts,
    underside.axles,
    underside.lines,
    underside.brakeLines,
    underside.exhaust,
  ],
};
