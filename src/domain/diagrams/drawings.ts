import type { Diagram } from '../pins/pinEntry';
import type { VehicleClass } from '../templates/template';
import { BODY } from './body';
import type { Drawing } from './drawing';
import { MOTORCYCLE } from './motorcycle';
import { ELECTRIC_UNDERCARRIAGE, UNDERCARRIAGE } from './undercarriage';

/** The diagrams that a vehicle's pins go on, in the order they are shown. */
export function diagramsOf(vehicleClass: VehicleClass): [Diagram, ...Diagram[]] {
  return vehicleClass === 'motorcycle' ? ['motorcycle'] : ['body', 'under'];
}

export function drawingOf(diagram: Diagram, vehicleClass: VehicleClass): Drawing {
  const under = vehicleClass === 'ev' ? ELECTRIC_UNDERCARRIAGE : UNDERCARRIAGE;
  return { body: BODY, under, motorcycle: MOTORCYCLE }[diagram];
}
