import { bike } from '../catalogue/bike';
import { bikeChassis } from '../catalogue/bikeChassis';
import { body } from '../catalogue/body';
import { cabin } from '../catalogue/cabin';
import { drive } from '../catalogue/drive';
import { engine } from '../catalogue/engine';
import { fluids } from '../catalogue/fluids';
import { papers } from '../catalogue/papers';
import { running } from '../catalogue/running';
import { wheels } from '../catalogue/wheels';
import { section, startingTemplate } from './assemble';
import { CAUTIONS } from './cautions';

export const motorcycle = startingTemplate('motorcycle', 'Motorcycle', [
  section('History', 'papers', 2, [
    papers.documentedOdometer,
    papers.keys,
    papers.airTemperature,
    bike.frameNumber,
    bike.engineNumber,
    papers.title,
    papers.ownership,
    papers.service,
    papers.history,
    bike.masterKey,
    {
      ...cabin.flood,
      hint: 'Under the seat: pass if no silt or water line.',
      quickNotes: ['Silt in the airbox', 'Water line', 'Connectors corroded'],
    },
  ]),
  section('Engine, cold', 'engine', 1.5, [
    engine.coldTemperature,
    engine.restingVoltage,
    engine.batteryAge,
    engine.battery,
    bike.leaks,
    bike.cooling,
    bike.tank,
    bike.fuelLines,
    bike.exhaust,
  ]),
  section('Fluids', 'fluids', 1, [
    fluids.oil,
    bike.coolant,
    fluids.brake,
    bike.gearOil,
    bike.brakeMoisture,
    fluids.freezePoint,
  ]),
  {
    ...section('Frame and bodywork', 'motorcycle', 1.5, [
      bikeChassis.stops,
      bikeChassis.neck,
      bikeChassis.subframe,
      bikeChassis.scrapes,
      bikeChassis.cases,
      bikeChassis.fairings,
      bikeChassis.trackUse,
      bikeChassis.seat,
      bikeChassis.stands,
    ]),
    role: 'body',
  },
  section('Tires', 'tires', 1.5, [
    wheels.placardPressure,
    bikeChassis.pressure,
    bikeChassis.profile,
    wheels.sidewalls,
    bikeChassis.rims,
    bikeChassis.wheelBearings,
  ]),
  section('Brakes', 'brakes', 1.5, [
    bikeChassis.padLining,
    bikeChassis.rotorThickness,
    { ...wheels.brakeHoses, hint: 'Follow each hose down. Look for cracks or wet spots.' },
    bikeChassis.drumWear,
    bikeChassis.brakeFeel,
  ]),
  section('Suspension', 'tools', 1.25, [
    bikeChassis.forkSag,
    bikeChassis.rearSag,
    bikeChassis.forkSeals,
    bikeChassis.forkTubes,
    bikeChassis.headBearings,
    bikeChassis.shock,
    bikeChassis.swingarm,
  ]),
  section('Final drive', 'drivetrain', 1, [
    bikeChassis.chainSlack,
    bikeChassis.finalDrive,
    bikeChassis.sprockets,
    bikeChassis.alignment,
  ]),
  section('Controls and lights', 'lamps', 1, [
    bike.throttlePlay,
    bike.clutchPlay,
    bike.throttle,
    body.headlamps,
    bike.lamps,
    cabin.gauges,
    body.mirrors,
    bike.wiring,
  ]),
  section(
    'Cold start',
    'start',
    1.25,
    [
      running.crankingVoltage,
      bike.warningLamps,
      running.coldStart,
      running.noise,
      running.smoke,
      bike.cutOuts,
    ],
    CAUTIONS.running,
  ),
  section(
    'Test ride',
    'drive',
    1.5,
    [
      bike.clutch,
      bike.gears,
      drive.power,
      drive.braking,
      bike.stability,
      drive.distance,
      drive.topSpeed,
    ],
    CAUTIONS.ride,
  ),
  section(
    'Hot recheck',
    'recheck',
    1.25,
    [bike.idleSpeed, bike.charging, running.fan, bike.freshLeaks, running.hotRestart],
    CAUTIONS.hot,
  ),
]);
