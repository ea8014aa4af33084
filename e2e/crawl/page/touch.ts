import { CONTROLS } from './screen';

export interface Point {
  x: number;
  y: number;
}

const SPOTS = [0.5, 0.15, 0.85, 0.03].flatMap((y) => [0.5, 0.15, 0.85].map((x) => ({ x, y })));

export function pointIn(element: Element, fraction: Point): Point {
  const { x, y, width, height } = element.getBoundingClientRect();
  return { x: x + fraction.x * width, y: y + fraction.y * height };
}

/** Where a finger would meet this control and no other. */
export function exposedPoint(control: Element) {
  return SPOTS.map((spot) => pointIn(control, spot)).find(
    ({ x, y }) => document.elementFromPoint(x, y)?.closest(CONTROLS) === control,
  );
}

export function reach(control: Element) {
  if (!exposedPoint(control)) control.scrollIntoView({ block: 'center', inline: 'nearest' });
  return exposedPoint(control);
}

/**
 * Touches whatever lies on top at the first point, and lets go at the last. It carries its own
 * time, as on a phone, however late a busy machine sends it.
 */
export function touch(path: Point[], time = performance.now()) {
  const [start, end] = [path[0], path.at(-1)!];
  const target = document.elementFromPoint(start.x, start.y) ?? document.body;
  const at = ({ x, y }: Point, buttons: number) => ({
    ...{ bubbles: true, cancelable: true, view: window, detail: 1 },
    ...{ pointerId: 1, pointerType: 'mouse', isPrimary: true },
    ...{ clientX: x, clientY: y, buttons },
  });
  const dispatch = (event: Event) =>
    target.dispatchEvent(Object.defineProperty(event, 'timeStamp', { value: time }));
  const send = (phase: string, details: PointerEventInit) => {
    dispatch(new PointerEvent(`pointer${phase}`, details));
    return dispatch(new MouseEvent(`mouse${phase}`, details));
  };
  if (send('down', at(start, 1)))
    target.closest<HTMLElement>(CONTROLS)?.focus({ preventScroll: true });
  for (const point of path.slice(1)) send('move', at(point, 1));
  send('up', at(end, 0));
  dispatch(new PointerEvent('click', at(end, 0)));
}

export function fill(field: HTMLElement, text: string) {
  field.focus();
  (field as HTMLInputElement).select();
  document.execCommand('insertText', false, text);
}
