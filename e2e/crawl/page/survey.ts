import { described, scrollBack, scrollers, scrollOffsets, topDialog } from './screen';
import { exposedPoint } from './touch';
import { LIST_PAUSE_MS, stillFor } from './waiting';

/** Of controls that differ only in a number, as in a list of 2,000 made-up items. */
const MOST_ALIKE = 25;

function canBePressed(control: HTMLElement, dialog?: HTMLElement) {
  if (control.matches(':disabled, [aria-disabled=true]')) return false;
  if (!dialog || dialog.contains(control)) {
    if (control.checkVisibility({ opacityProperty: true, visibilityProperty: true })) return true;
  }
  return !!exposedPoint(control);
}

/** Every control of the state, with the scroll offsets at which a list draws it. */
export async function survey() {
  const found = new Map<string, number[]>();
  const alike = new Map<string, number>();
  const dialog = topDialog();
  const findMore = () => {
    const [before, offsets] = [found.size, scrollOffsets()];
    for (const [key, control] of described()) {
      const kind = key.replace(/\d[\d,]*/g, '#');
      const count = alike.get(kind) ?? 0;
      if (found.has(key) || count === MOST_ALIKE || !canBePressed(control, dialog)) continue;
      alike.set(kind, count + 1);
      found.set(key, offsets);
    }
    return found.size > before;
  };

  const start = scrollOffsets();
  findMore();
  for (const scroller of scrollers()) {
    const { clientHeight } = scroller;
    if (scroller.scrollHeight <= clientHeight || dialog?.contains(scroller) === false) continue;
    for (let top = 0; top < scroller.scrollHeight; top += Math.max(clientHeight, innerHeight)) {
      scroller.scrollTop = top;
      await stillFor(LIST_PAUSE_MS);
      if (!findMore() && [...alike.values()].includes(MOST_ALIKE)) break;
    }
    scrollBack(start);
  }
  return found;
}
