import { journal, replay, UNCOVER_MS } from './journal';
import { appIsOpen, captureMoment, type Renewed, restoreData, rewind } from './moment';
import { storedResult } from './rows';
import { described, inWindow, marks, nameOf, screenName, scrollBack, shown } from './screen';
import { survey } from './survey';
import { reach, touch } from './touch';
import { pause, seeThrough, stillFor, until } from './waiting';

const CLOSERS = /^(Cancel|Close|Close menu|Hide the number pad)$/;
const SECOND_PRESS_MS = 120;
/** Before what is stored is compared, so that an answer that comes in steps is whole. */
const AT_REST_MS = 350;

/** A way back to the state: rewind to before a step of the journal, and replay from there. */
interface Way {
  from: number;
  renewed: Renewed;
}

function waysBack(steps: number): Way[] {
  const replays = [...Array(steps).keys()].reverse().map((from): Way[] => [
    { from, renewed: 'nothing' },
    { from, renewed: 'screen' },
  ]);
  return [
    { from: steps, renewed: 'screen' },
    ...replays.slice(0, 2).flat(),
    { from: steps, renewed: 'app' },
    ...replays.slice(2).flat(),
  ];
}

/** The crawl of one state, which is the one on screen when this is made. */
export class Visit {
  private readonly moment = captureMoment();
  private readonly arrivedAt = performance.now();
  private readonly steps = journal.steps;
  private readonly atStart = new Set(described().keys());
  private readonly inSight = new Map([...described()].filter(([, control]) => inWindow(control)));
  private pressed = false;
  private required = [...marks(inWindow)];
  private controls = new Map<string, number[]>();
  /** The shortest first, and then the one that last worked. */
  private ways = waysBack(this.steps.length);

  /** `lasting` is given when the test has been run to this state again, which is left untouched. */
  async begin(lasting?: string[]) {
    journal.recording = false;
    this.controls = await survey();
    const kept = new Set(lasting ?? (await this.marksWithoutNotice()));
    this.required = this.required.filter((mark) => kept.has(mark));
    return { screen: screenName(), controls: [...this.controls.keys()], lasting: this.required };
  }

  end() {
    journal.recording = true;
  }

  /** Puts the state back, with the control in it, by the cheapest way that works. */
  async bringBack(control?: string) {
    try {
      if (this.pressed) await this.undoPress();
    } catch {
      // A damaged database cannot be rewound.
      return false;
    }
    if (await until(() => this.isBack(control))) return true;
    for (const way of this.ways) {
      // The database can refuse a rewind to before the test damaged a signed row.
      if (!(await this.take(way, control).catch(() => false))) continue;
      this.ways = [way, ...this.ways.filter((other) => other !== way)];
      return true;
    }
    return false;
  }

  async press(control: string, { twice = false, compared = false }) {
    const point = await this.aimAt(control);
    if (!point) throw new Error('It was found, but no finger could reach it');
    this.pressed = true;
    await seeThrough(
      async () => {
        // Started first, so that on a busy machine too it ends before the app's own timers.
        const gap = twice && pause(SECOND_PRESS_MS);
        const time = performance.now();
        touch([point], time);
        if (gap) await gap.then(() => touch([point], time + SECOND_PRESS_MS));
      },
      compared ? AT_REST_MS : undefined,
    );
    const rows = compared && appIsOpen() ? await storedResult(treadmark.storage) : [];
    return { headings: shown('[role=heading]').map(nameOf), stored: [screenName(), ...rows] };
  }

  /** A notice goes by itself, so the state is whole without it. */
  private async marksWithoutNotice() {
    await until(() => this.isBack());
    const before = marks();
    if (appIsOpen()) treadmark.toast(null);
    await until(() => marks().size < before.size);
    const after = marks();
    return this.required.filter((mark) => after.has(mark) || !before.has(mark));
  }

  async aimAt(control: string) {
    let lastSeen = '';
    return until(() => {
      const element = described().get(control);
      if (!element) return void scrollBack(this.controls.get(control) ?? []);
      // It must lie still: a list moves its rows as it measures them.
      const [point, before] = [reach(element), lastSeen];
      lastSeen = JSON.stringify(point);
      return lastSeen === before ? point : undefined;
    }, 3 * UNCOVER_MS);
  }

  private isBack(control?: string) {
    scrollBack(this.moment.offsets);
    const present = marks();
    if (!this.required.every((mark) => present.has(mark))) return false;
    return !control || !this.inSight.has(control) || described().has(control);
  }

  private async undoPress() {
    this.pressed = false;
    const closer = [...described()].findLast(
      ([key, control]) => !this.atStart.has(key) && CLOSERS.test(nameOf(control)),
    );
    if (closer) await seeThrough(() => closer[1].click());
    await rewind(this.moment);
  }

  private async take({ from, renewed }: Way, control?: string) {
    const steps = this.steps.slice(from);
    await rewind(steps[0]?.before ?? this.moment, renewed);
    await stillFor();
    // Each step gets as long as it took in the test.
    let previous = steps[0]?.at ?? this.arrivedAt;
    for (const step of steps) {
      if (!(await replay(step, step.at - previous))) return false;
      previous = step.at;
    }
    await restoreData(this.moment);
    if (!(await until(() => this.isBack(control), this.arrivedAt - previous))) return false;
    await restoreData(this.moment);
    return true;
  }
}
