import { type ReactNode, useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { createStore } from 'zustand';
import { TAP_SLOP } from '../../components/diagrams/TappableDrawing';
import { distance, nearest } from '../../domain/drawings/outlines';
import { fractionOf, type Point, scaled, type Size } from '../../domain/drawings/paths';
import type { ReportPin } from '../../domain/report/report';
import { useOpenInspection } from '../../hooks/useInspection';
import { DraggablePin, type Held, PIN_REACH } from './DraggablePin';

interface Props {
  pins: ReportPin[];
  /** Of the drawing that they lie on. */
  size: Size;
  selected: ReportPin | undefined;
  onOpen: (pin: ReportPin) => void;
  /** Also called for a signed pin, which stays put, so that the refusal can be shown. */
  onDrop: (pin: ReportPin, fraction: Point) => void;
}

interface Finger {
  absoluteX: number;
  absoluteY: number;
}

/** The last touch: where it came down, the pin that it took, and whether it went on to drag. */
interface Grip extends Finger {
  pin: ReportPin;
  dragged: boolean;
}

/** Less than a scroll view waits for, so that a drag which starts on a pin never scrolls. */
const CLAIM_DISTANCE = 2;

/** Pins' targets overlap, so whichever of them is touched, the pin nearest the finger answers. */
export function PinLayer({ pins, size, selected, onOpen, onDrop }: Props): ReactNode {
  const { locked } = useOpenInspection();
  const [grips] = useState(() => createStore<{ grip?: Grip }>(() => ({})));
  const held = useSharedValue<Held | null>(null);

  // A pan's own translation leaves out the travel before it began, so measure from the touch.
  const carried = (grip: Grip, finger: Finger): Point => {
    const { x, y } = scaled(grip.pin, size);
    return { x: x + finger.absoluteX - grip.absoluteX, y: y + finger.absoluteY - grip.absoluteY };
  };
  const follow = (finger: Finger): void => {
    const { grip } = grips.getState();
    if (grip && !locked) held.set({ id: grip.pin.id, ...fractionOf(carried(grip, finger), size) });
  };
  const dragFrom = (touched: ReportPin): PanGesture =>
    Gesture.Pan()
      .runOnJS(true)
      .minDistance(CLAIM_DISTANCE)
      .maxPointers(1)
      .onBegin((finger) => {
        const middle = scaled(touched, size);
        const touch = { x: middle.x + finger.x - PIN_REACH, y: middle.y + finger.y - PIN_REACH };
        const pin = nearest(pins, (one) => distance(scaled(one, size), touch)) ?? touched;
        grips.setState({ grip: { ...finger, pin, dragged: false } });
        follow(finger);
      })
      .onStart(() => grips.setState(({ grip }) => ({ grip: grip && { ...grip, dragged: true } })))
      .onUpdate(follow)
      .onEnd((finger, released) => {
        const { grip } = grips.getState();
        if (!grip || !released) return;
        const to = carried(grip, finger);
        // A gloved tap wobbles, and must not shift the pin.
        if (distance(to, scaled(grip.pin, size)) < TAP_SLOP) onOpen(grip.pin);
        else onDrop(grip.pin, fractionOf(to, size));
      })
      // A frame later, when the pin is drawn where it was dropped.
      .onFinalize(() => requestAnimationFrame(() => held.set(null)));
  const press = (pressed: ReportPin): void => {
    const { grip } = grips.getState();
    grips.setState({ grip: undefined });
    // The end of a drag can arrive as a press too. A screen reader's press has no touch at all.
    if (!grip?.dragged) onOpen(grip?.pin ?? pressed);
  };

  return pins.map((pin) => (
    <DraggablePin
      key={pin.id}
      pin={pin}
      size={size}
      selected={pin === selected}
      held={held}
      drag={dragFrom(pin)}
      onPress={() => press(pin)}
    />
  ));
}
