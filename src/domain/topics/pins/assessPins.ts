import type { Assessment, Fault } from '../../basics/assessment';
import type { DrawingId } from '../../drawings/drawings';
import { PIN_NOTES, PIN_TYPE_NAMES, type PinEntry, type PinType } from './pinEntry';
import { withSize } from './pinSize';

export interface PinResult {
  id: string;
  drawing: DrawingId;
  /** Fractions of the drawing's box. */
  x: number;
  y: number;
  place: string;
  type: PinType;
  size: PinEntry['size'];
}

const TITLES = { ...PIN_TYPE_NAMES, other: 'Other damage' };

/** "Right rear door: dent, 2 in". */
export function pinCause({
  place,
  type,
  size,
}: Pick<PinResult, 'place' | 'type' | 'size'>): Pick<Fault, 'name' | 'problem'> {
  const damage = type === 'other' ? 'damage' : TITLES[type].toLowerCase();
  return { name: place || 'Diagram', problem: withSize(damage, size) };
}

/** The pins on one drawing, in the order of pinning. Each is a finding. */
export function assessPins(
  pins: [id: string, PinEntry][],
  drawing: DrawingId,
): Assessment<PinResult>[] {
  return (
    pins
      .filter(([, pin]) => pin.drawing === drawing)
      // Undoing a deletion can bring back a sequence number that was given out again.
      .sort(([idA, a], [idB, b]) => a.sequence - b.sequence || (idA < idB ? -1 : 1))
      .map(([id, pin]) => {
        const { x, y, place, type, size, severity } = pin;
        return {
          subject: `pin:${id}`,
          title: [TITLES[type], place.toLowerCase()].filter(Boolean).join(', '),
          remarks: pin,
          quickNotes: PIN_NOTES[type],
          fault: {
            ...pinCause(pin),
            severity,
            detail: size ? `${withSize(TITLES[type], size)}.` : '',
          },
          result: { id, drawing, x, y, place, type, size },
        };
      })
  );
}
