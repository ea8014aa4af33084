import { captureMoment, type Moment, restoreKnobs } from './moment';
import { CONTROLS, described, scrollBack, TOUCHABLES } from './screen';
import { fill, type Point, pointIn, reach, touch } from './touch';
import { stillFor, until } from './waiting';

/** One thing that the test did, and the moment before it. */
export interface Step {
  before: Moment;
  at: number;
  target: string | undefined;
  /** In fractions of the target's box. */
  path: Point[];
  text?: string;
  files?: File[];
}

const MOST_STEPS = 8;
/** For a sheet to slide in, or the shield against double taps to lift. */
export const UNCOVER_MS = 1000;

export const journal = { steps: [] as Step[], recording: true };
let filesToPick: File[] | undefined;

function note(element: Element | null, action: Pick<Step, 'path' | 'text'>) {
  const target = [...described(TOUCHABLES)].find(([, other]) => other === element)?.[0];
  const step = { before: captureMoment(), at: performance.now(), target, ...action };
  journal.steps = [...journal.steps, step].slice(-MOST_STEPS);
}

function answerPicker(picker: HTMLInputElement) {
  const picked = new DataTransfer();
  filesToPick?.forEach((file) => picked.items.add(file));
  picker.files = picked.files;
  picker.dispatchEvent(new Event(filesToPick ? 'change' : 'cancel'));
  filesToPick = undefined;
}

export function keepJournal() {
  let box = new DOMRect();
  const fraction = ({ x, y }: Point) => ({
    x: (x - box.x) / box.width,
    y: (y - box.y) / box.height,
  });
  const record = <Type extends keyof WindowEventMap>(
    type: Type,
    listener: (event: WindowEventMap[Type], target: HTMLInputElement) => unknown,
  ) =>
    addEventListener(
      type,
      (event) => journal.recording && listener(event, event.target as HTMLInputElement),
      true,
    );

  record('pointerdown', (event, target) => {
    const touched = target.closest(CONTROLS) ?? target.closest(TOUCHABLES);
    box = (touched ?? target).getBoundingClientRect();
    note(touched, { path: [fraction(event)] });
  });
  record(
    'pointermove',
    (event) => event.buttons && journal.steps.at(-1)?.path.push(fraction(event)),
  );
  record('input', (_, field) => {
    if (field.files) journal.steps.at(-1)!.files = [...field.files];
    else note(field, { path: [], text: field.value });
  });
  addEventListener(
    'click',
    (event) => {
      const picker = event.target as HTMLInputElement;
      if (journal.recording || picker.type !== 'file') return;
      // Keeps the browser's own picker shut, even for a click that cannot be cancelled.
      picker.disabled = true;
      setTimeout(() => answerPicker(picker));
    },
    true,
  );
}

/** False if its target does not appear within `ms`. */
export async function replay({ before, target = '', path, text, files }: Step, ms: number) {
  restoreKnobs(before);
  const element = await until(() => {
    scrollBack(before.offsets);
    return described(TOUCHABLES).get(target);
  }, ms);
  if (!element) return false;

  if (text === undefined) {
    const points = await until(() => {
      const drawn = path.map((fraction) => pointIn(element, fraction));
      if (element.contains(document.elementFromPoint(drawn[0].x, drawn[0].y))) return drawn;
      const point = reach(element);
      return point && [point];
    }, UNCOVER_MS);
    if (!points) return false;
    filesToPick = files;
    touch(points);
  } else fill(element, text);
  await stillFor();
  return true;
}
