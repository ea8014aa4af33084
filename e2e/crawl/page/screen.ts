import { openNavigator } from './navigator';

const ROLES = 'button link radio checkbox switch tab menuitem option combobox slider'.split(' ');
export const CONTROLS = [
  'button, a[href], input, textarea, select',
  ...ROLES.map((role) => `[role=${role}]`),
].join();
/** Also what is drawn on or dragged, such as a diagram. */
export const TOUCHABLES = `${CONTROLS}, [aria-label]`;

const STATES = ['checked', 'selected', 'expanded', 'pressed', 'disabled'];

/** Screens further down the stack, and under a dialog, are still in the page. */
function isShown(element: Element) {
  return element.checkVisibility() && !element.closest('[aria-hidden=true], [inert]');
}

export function shown(selector: string) {
  return [...document.querySelectorAll<HTMLElement>(selector)].filter(isShown);
}

export function nameOf(element: Element) {
  // Icons are letters of a private range, and a time differs after a relaunch.
  return (element.ariaLabel ?? element.textContent).replace(/\p{Co}|\d+:\d\d\s[AP]M/gu, '').trim();
}

function describe(element: Element) {
  const around = (selector: string) => element.parentElement?.closest(selector)?.ariaLabel;
  const states = STATES.filter((state) => element.getAttribute(`aria-${state}`) === 'true');
  const itself = [element.role ?? element.localName, `"${nameOf(element)}"`, ...states].join(' ');
  return [around('[role=dialog]'), around('[role=group]'), around('[role=radiogroup]'), itself]
    .filter(Boolean)
    .join(' > ');
}

/** Each under a description that finds it again after the screen has been mounted anew. */
export function described(selector = CONTROLS) {
  const elements = new Map<string, HTMLElement>();
  for (const element of shown(selector)) {
    const description = describe(element);
    let key = description;
    for (let twin = 2; elements.has(key); twin++) key = `${description} (${twin})`;
    elements.set(key, element);
  }
  return elements;
}

export function screenName() {
  return openNavigator()?.getCurrentRoute()?.name ?? 'Launch';
}

export function topDialog() {
  return shown('[role=dialog], [role=menu]').at(-1);
}

export function inWindow(element: Element) {
  const { top, bottom } = element.getBoundingClientRect();
  return bottom > 0 && top < innerHeight;
}

/** What tells one state from another. Numbers in plain text are left out, since clocks run on. */
export function marks(counts: (element: Element) => boolean = () => true) {
  const found = new Set([`${screenName()} under ${topDialog()?.ariaLabel}`]);
  for (const [key, element] of described()) {
    if (counts(element)) found.add(`${key} ${(element as HTMLInputElement).value ?? ''}`);
  }
  for (const text of shown('[dir=auto]').filter(counts)) {
    found.add(text.textContent.replace(/\d+/g, '#'));
  }
  return found;
}

const scrolling = new WeakMap<Element, boolean>();

export function scrollers() {
  return [...document.querySelectorAll('div')].filter((view) => {
    if (!scrolling.has(view))
      scrolling.set(view, /auto|scroll/.test(getComputedStyle(view).overflow));
    return scrolling.get(view) && isShown(view);
  });
}

export function scrollOffsets() {
  return scrollers().map(({ scrollTop }) => scrollTop);
}

export function scrollBack(offsets: number[]) {
  scrollers().forEach((scroller, index) => (scroller.scrollTop = offsets[index] ?? 0));
}
