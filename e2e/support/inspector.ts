import { expect, type Locator, type Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';

export const CIVIC = '2HGFC2F61KH541938';
export const MODEL_3 = '5YJ3E1EB4MF912345';
export const CREW_CAB = '1FT7W2B65GEA12345';
/** The lookup's facts choose the list and the drawings, whatever the template. */
const FITTING_VINS = { Pickup: CREW_CAB, EV: MODEL_3, Motorcycle: 'JH2PC400X8M112345' };
export const TWENTY_WORDS =
  'Drives well but the valve cover leaks and the battery is weak so the price should cover both those repairs';

/** Matches a name that starts with the text. */
export function startsWith(text: string) {
  return new RegExp(`^${text.replace(/[.*+?^${}()|[\]\\/]/g, '\\$&')}`);
}

const SECOND_TOUCH_MS = 300;

/** What an inspector does in the app, as steps. */
export class Inspector {
  private lastTap = { name: '' as string | RegExp, at: 0 };
  /** Page and console errors that the test did not expect. Any left at its end fail it. */
  readonly errors: string[] = [];

  constructor(readonly page: Page) {}

  /** Starts with a lifetime plan unless `knobs` says otherwise. */
  async launch(url: string, knobs: Record<string, unknown> = {}) {
    await this.page.addInitScript(
      (initial) => {
        if (location.href === 'about:blank') return;
        for (const [name, value] of Object.entries(initial))
          localStorage[`knob:${name}`] ??= JSON.stringify(value);
      },
      { plan: 'lifetime', ...knobs },
    );
    await this.open(url);
  }

  async open(url: string) {
    await this.page.goto(url);
    await this.page.getByRole('heading').first().waitFor({ timeout: 90_000 });
  }

  /** Reloads once everything is saved. */
  async relaunch() {
    await this.page.evaluate(() => treadmark.storage.queue.flush());
    await this.page.reload();
  }

  /** Chromium's offline mode says "online" a moment before its requests go through again. */
  async reconnect() {
    await this.turnKnob('online', false);
    await this.page.context().setOffline(false);
    // A round trip to its network process.
    await this.page.context().cookies();
    await this.turnKnob('online', true);
  }

  turnKnob(name: string, value: unknown) {
    return this.page.evaluate(
      ([key, json]) => {
        localStorage.setItem(key, json);
        dispatchEvent(new Event('treadmark-knob'));
      },
      [`knob:${name}`, JSON.stringify(value)],
    );
  }

  sql(statement: string): Promise<any[]> {
    return this.page.evaluate(
      (sql) => treadmark.storage.queue.drain().then(() => treadmark.storage.database.query(sql)),
      statement,
    );
  }

  async countTaps(steps: () => Promise<unknown>) {
    const tally = await this.page.evaluateHandle(() => {
      const counted = { taps: 0 };
      addEventListener('pointerdown', () => counted.taps++, true);
      return counted;
    });
    await steps();
    return tally.evaluate(({ taps }) => taps);
  }

  button(name: string | RegExp, within: Page | Locator = this.page) {
    return within.getByRole('button', { name, exact: true });
  }

  tap(name: string | RegExp, within?: Locator) {
    return this.click(this.button(name, within), name);
  }

  /** The same name may be on the same spot, where a second touch would do nothing. */
  private async click(control: Locator, name: string | RegExp) {
    if (name === this.lastTap.name)
      await sleep(Math.max(0, this.lastTap.at + SECOND_TOUCH_MS - Date.now()));
    await control.click();
    this.lastTap = { name, at: Date.now() };
  }

  option(name: string | RegExp, within: Page | Locator = this.page) {
    return within.getByRole('radio', { name, exact: true });
  }

  field(name: string) {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  heading(name: string | RegExp) {
    return this.page.getByRole('heading', { name, exact: true });
  }

  /** Only what is in sight: screens further down the stack are still in the page. */
  text(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true });
  }

  /** An item's row, or any other named group. */
  group(name: string) {
    return this.page.getByRole('group', { name, exact: true });
  }

  get dialog() {
    return this.page.getByRole('dialog').last();
  }

  get score() {
    return this.page.getByRole('img', { name: /^Score/ });
  }

  back() {
    return this.tap('Back');
  }

  async chooseTemplate(template: string) {
    await this.tap(/^New( inspection)?$/);
    await this.tap(startsWith(template));
    await expect(this.heading('VIN')).toBeVisible();
  }

  async start(template = 'Sedan', vin = FITTING_VINS[template] ?? CIVIC) {
    await this.chooseTemplate(template);
    await this.field('VIN').fill(vin);
    await this.tap('Confirm');
    await expect(this.group('Tools')).toBeVisible();
  }

  openSection(title: string) {
    return this.tap(startsWith(title), this.group('Sections'));
  }

  openTool(name: string) {
    return this.tap(startsWith(name), this.group('Tools'));
  }

  async openFromMenu(option: string) {
    await this.tap('More');
    await this.tap(option, this.dialog);
  }

  /** From any section. */
  async findItem(item: string) {
    await this.tap('Find an item');
    await this.page.getByRole('searchbox').fill(item);
    await this.tap(startsWith(item));
  }

  answer(item: string, result: string) {
    return this.click(this.option(result, this.group(item)), result);
  }

  async openItem(item: string) {
    await this.group(item).getByRole('button').first().click();
    await expect(this.dialog).toBeVisible();
  }

  /** Taps the figure's keys on the open number pad. */
  async press(figure: string) {
    const names = { '.': 'Decimal point', '-': 'Minus' };
    for (const key of figure) await this.tap(names[key] ?? key, this.group('Number pad'));
  }

  figure(label: string) {
    return this.button(startsWith(`${label}: `));
  }

  async enterFigure(label: string, figure: string) {
    await this.figure(label).click();
    await this.press(figure);
    await this.tap('Hide the number pad');
  }

  openCamera(title: string) {
    return this.tap(`Photograph ${title}`);
  }

  async photograph(title: string, shots = 1) {
    await this.openCamera(title);
    for (let shot = 0; shot < shots; shot++) await this.tap('Take photo');
    await this.tap('Done');
    await expect(this.button('Take photo')).toBeHidden();
  }

  /** Drags through points given as fractions of the element's box. */
  async drag(element: Locator, ...points: [number, number][]) {
    await element.hover();
    const box = (await element.boundingBox())!;
    for (const [index, [x, y]] of points.entries()) {
      await this.page.mouse.move(box.x + x * box.width, box.y + y * box.height, {
        steps: index ? 6 : 1,
      });
      if (index === 0) await this.page.mouse.down();
    }
    await this.page.mouse.up();
  }

  /** On Finish: all that signing needs. */
  async prepareToSign(recommendation = 'Negotiate') {
    await this.option(recommendation).click();
    await this.field('Reason').fill(TWENTY_WORDS);
    await expect(this.heading('Signature')).toBeVisible();
    const name = this.field('Your name, for the report');
    if ((await name.inputValue()) === '') await name.fill('Sample inspector');
    await this.drag(this.group('Signature pad'), [0.1, 0.7], [0.25, 0.2], [0.4, 0.7], [0.8, 0.4]);
  }

  /** On Finish: answers the question that signing asks, whatever it warns of. */
  async signAndLock() {
    await this.tap('Sign and lock');
    await this.tap(/^Sign (now|anyway)$/, this.dialog);
  }

  /** From the overview to Exports. */
  async sign() {
    await this.tap('Finish');
    await this.prepareToSign();
    await this.signAndLock();
    await expect(this.heading('Exports')).toBeVisible();
  }

  /** The file that a tap hands to the share sheet. */
  async receive(button: string | RegExp) {
    const [download] = await Promise.all([
      this.page.waitForEvent('download', { timeout: 90_000 }),
      this.tap(button),
    ]);
    return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
  }
}
