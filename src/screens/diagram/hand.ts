import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import { createStore } from 'zustand/vanilla';
import { TAP_SLOP } from '../../components/diagrams/TappableDrawing';
import { distance, nearest } from '../../domain/drawings/outlines';
import { fractionOf, type Point, scaled, type Size } from '../../domain/drawings/paths';
import type { ReportPin } from '../../domain/report/report';
import { TARGET } from '../../theme/layout';

export interface Board {
  pins: ReportPin[];
  /** Of the drawing that they lie on. */
  size: Size;
  locked: boolean;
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

export const PIN_REACH = TARGET.least / 2;
/** Less than a scroll view waits for, so that a drag which starts on a pin never scrolls. */
const CLAIM_DISTANCE = 2;

/**
 * Pins' targets overlap, so whichever of them is touched, the pin nearest the finger answers.
 * Only the hand knows the whole board, so no pin is redrawn for a change to another.
 */
export class Hand {
  readonly held = createStore<{ pin?: ReportPin }>(() => ({}));
  private grip: Grip | undefined;

  constructor(
    private board: Board,
    /** The fraction of the drawing that the held pin has been carried to. */
    private readonly carriedTo: SharedValue<Point>,
  ) {}

  see(board: Board): void {
    this.board = board;
  }

  dragFrom(touched: ReportPin): PanGesture {
    return Gesture.Pan()
      .runOnJS(true)
      .minDistance(CLAIM_DISTANCE)
      .maxPointers(1)
      .onBegin(this.take.bind(this, touched))
      .onStart(this.startDrag.bind(this))
      .onUpdate(this.follow.bind(this))
      .onEnd(this.endDrag.bind(this))
      .onFinalize(this.letGo.bind(this));
  }

  press(pressed: ReportPin): void {
    const { grip } = this;
    this.grip = undefined;
    // The end of a drag can arrive as a press too. A screen reader's press has no touch at all.
    if (!grip?.dragged) this.board.onOpen(grip?.pin ?? pressed);
  }

  private take(touched: ReportPin, finger: Finger & Point): void {
    const { pins, size, locked } = this.board;
    const middle = scaled(touched, size);
    const touch = { x: middle.x + finger.x - PIN_REACH, y: middle.y + finger.y - PIN_REACH };
    const pin = nearest(pins, (one) => distance(scaled(one, size), touch)) ?? touched;
    this.grip = { ...finger, pin, dragged: false };
    this.follow(finger);
    if (!locked) this.held.setState({ pin });
  }

  private startDrag(): void {
    if (this.grip) this.grip.dragged = true;
  }

  private follow(finger: Finger): void {
    if (this.grip) this.carriedTo.set(fractionOf(this.carried(this.grip, finger), this.board.size));
  }

  private endDrag(finger: Finger, released: boolean): void {
    const { grip } = this;
    const { size, onOpen, onDrop } = this.board;
    if (!grip || !released) return;
    const to = this.carried(grip, finger);
    // A gloved tap wobbles, and must not shift the pin.
    if (distance(to, scaled(grip.pin, size)) < TAP_SLOP) onOpen(grip.pin);
    else onDrop(grip.pin, fractionOf(to, size));
  }

  /** A frame later, when the pin is drawn where it was dropped. */
  private letGo(): void {
    requestAnimationFrame(() => this.held.setState({ pin: undefined }));
  }

  /** A pan's own translation leaves out the travel before it began, so measure from the touch. */
  private carried(grip: Grip, finger: Finger): Point {
    const { x, y } = scaled(grip.pin, this.board.size);
    return { x: x + finger.absoluteX - grip.absoluteX, y: y + finger.absoluteY - grip.absoluteY };
  }
}
