import { createStore } from 'zustand/vanilla';
import type { Point } from '../../domain/drawings/paths';
import { strokePath } from '../../domain/topics/signoff/signature';
import { isScroll, isWriting, PEN_PAUSE_MS } from '../../domain/topics/signoff/strokes';

/** Follows a finger on the signature pad, and holds its strokes back until they prove to be writing. */
export class Pen {
  /** Path data that shows but is not saved. */
  readonly wetInk = createStore(() => '');
  private stroke: Point[] = [];
  /** Since the last pause. The first `savedCount` of them have been handed over. */
  private strokes: Point[][] = [];
  private savedCount = 0;
  private pause: ReturnType<typeof setTimeout> | undefined;
  private scroll: ((screenY: number) => void) | undefined;

  constructor(private readonly grabPage: (screenY: number) => (screenY: number) => void) {}

  move(point: Point, screenY: number): void {
    clearTimeout(this.pause);
    if (this.scroll) return this.scroll(screenY);
    this.stroke.push(point);
    if (isScroll(this.stroke)) {
      this.scroll = this.grabPage(screenY);
      this.forget();
    }
    this.show();
  }

  /** Returns the path data to add to the signature, which may be none. */
  lift(): string {
    this.strokes.push(this.stroke);
    this.stroke = [];
    this.scroll = undefined;
    const ink = isWriting(this.strokes) ? this.unsaved() : '';
    if (ink !== '') this.savedCount = this.strokes.length;
    this.pause = setTimeout(() => this.forget(), PEN_PAUSE_MS);
    this.show();
    return ink;
  }

  private forget(): void {
    this.stroke = [];
    this.strokes = [];
    this.savedCount = 0;
    this.show();
  }

  private unsaved(): string {
    return [...this.strokes.slice(this.savedCount), this.stroke].map(strokePath).join('');
  }

  private show(): void {
    this.wetInk.setState(this.unsaved());
  }
}
