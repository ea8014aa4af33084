import type { Subject } from '../../src/domain/basics/subject';
import { formatNumber } from '../../src/domain/basics/text/numbers';
import type { Mark } from '../../src/domain/topics/photos/marks';
import { brakeCorner, crackedHose, muffler, treadGauge } from './pictures/chassis';
import { batteryTest, dipstick, engineBay, oilLeak, valveCover } from './pictures/engine';
import {
  bumperScratch,
  doorDent,
  front,
  leftSide,
  paintGauge,
  rear,
  rightSide,
  rockerRust,
} from './pictures/exterior';
import { cabin, odometer, vinPlate } from './pictures/interior';
import type { Scene } from './pictures/svg';
import { CIVIC } from './story';

function mark(shape: Mark['shape'], x: number, y: number, toX: number, toY: number): Mark {
  return { shape, color: 'amber', from: { x, y }, to: { x: toX, y: toY } };
}

/** In the order of taking. */
export const SHOTS: [Subject, Scene, ...Mark[]][] = [
  ['view:front-left', leftSide],
  ['view:front-right', front],
  ['view:rear-right', rightSide],
  ['view:rear-left', rear],
  ['view:odometer', odometer(`${formatNumber(CIVIC.odometer)} mi`)],
  ['view:vin-plate', vinPlate(CIVIC.vin)],
  ['view:engine', engineBay],
  ['view:cabin', cabin],
  ['item:engine.restingVoltage', batteryTest(String(CIVIC.restingVolts))],
  [
    'item:engine.valveCover',
    valveCover,
    mark('circle', 0.56, 0.48, 0.88, 0.82),
    mark('arrow', 0.26, 0.88, 0.53, 0.72),
  ],
  ['item:engine.valveCover', oilLeak],
  ['item:fluids.oil', dipstick],
  ['panel:lf-fender', paintGauge(CIVIC.fenderMicrons)],
  ['pin:dent', doorDent, mark('circle', 0.36, 0.44, 0.64, 0.72)],
  ['pin:scratch', bumperScratch, mark('arrow', 0.8, 0.54, 0.52, 0.66)],
  ['pin:rocker', rockerRust],
  ['tire:lf', treadGauge(`${CIVIC.wornTread}/32`)],
  [
    'item:wheels.brakeHoses',
    brakeCorner,
    { ...mark('circle', 0.68, 0.35, 0.87, 0.61), color: 'red' },
  ],
  ['item:wheels.brakeHoses', crackedHose, mark('arrow', 0.84, 0.74, 0.6, 0.56)],
  ['pin:muffler', muffler],
];
