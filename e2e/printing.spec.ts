import { PDFDocument } from '@cantoo/pdf-lib';
import { expect, type Page, test } from '@playwright/test';
import { withPrintRules } from '../dev/host/printPdf';
import type { ExportJob } from '../src/exports/exportJob';
import { exportFullPdf, exportPdf, exportSummaryPdf } from '../src/exports/pdf/exportPdf';
import { html } from '../src/exports/pdf/html';
import { anchor, linkTo, pageOf } from '../src/exports/pdf/navigation';
import { MOST_PRINT_BYTES } from '../src/services/printer';
import { withPrintJob } from '../test/pdf/printJob';
import { readNavigation } from '../test/pdf/readNavigation';
import { readPdf, squeezed } from '../test/pdf/readPdf';
import { bareDraft, photosOf, wreck } from '../test/pdf/vehicles';

type Pdf = Awaited<ReturnType<typeof readPdf>>;

/** As much of a text as is sure to be on its first line. */
const start = (text: string) => squeezed(text).slice(0, 24);
const photosIn = (markup: string) => markup.split('<img style="object-fit').length - 1;

/** Holds what the markup says should lead where against what the PDF does. */
async function expectAllToLead(page: Page, { bytes, pages, prints }: Pdf, markup = prints.at(-1)!) {
  await page.setContent(markup);
  const [anchors, linked, numbers] = await page.evaluate(() =>
    ['data-anchor', 'data-link', 'data-page-of'].map((name, index) =>
      [...document.querySelectorAll<HTMLElement>(`[${name}]`)].map((element) => ({
        id: element.getAttribute(name)!,
        text: (index === 0 ? element.parentElement! : element).innerText,
        number: element.querySelector<HTMLElement>('[data-page-of]')?.innerText ?? '',
      })),
    ),
  );
  const headingOf = (id: string) => {
    const heading = start(anchors.find((each) => each.id === id)?.text ?? '');
    expect(heading, `the heading of ${id}`).not.toBe('');
    return heading;
  };
  const pageIn = (words: string) => Number(words.match(/\d+/g)?.at(-1));
  const { links, bookmarks } = await readNavigation(bytes);

  expect([linked, numbers, bookmarks].map(({ length }) => length)).not.toContain(0);
  expect(links).toHaveLength(linked.length);
  linked.forEach(({ id, text, number }, index) => {
    const link = links[index];
    expect(link.line, id).toContain(headingOf(id));
    expect(link.text, id).toContain(start(text.trim().split(/\s/)[0]));
    expect(link.text, id).toContain(squeezed(number));
    if (number) expect(pageIn(number), id).toBe(link.page);
  });
  for (const { id, text } of numbers) expect(pages[pageIn(text) - 1], id).toContain(headingOf(id));
  for (const { title, line } of bookmarks) {
    expect(
      anchors.some(({ id }) => line.includes(headingOf(id))),
      title,
    ).toBe(true);
  }
  return { links, bookmarks };
}

function expectWithinLimit({ prints }: Pdf) {
  for (const markup of prints) {
    expect(Buffer.byteLength(withPrintRules(markup))).toBeLessThanOrEqual(MOST_PRINT_BYTES);
  }
}

test('every page number, link and bookmark of a usual report leads to its heading', ({ page }) =>
  withPrintJob(wreck, async (job) => {
    const full = await readPdf(job, exportFullPdf);
    await expectAllToLead(page, full);
    expect(full.prints.filter(photosIn)).toHaveLength(1);
    expect(full.prints.length).toBeLessThanOrEqual(2);
    expect((await readPdf(job, exportSummaryPdf)).prints).toHaveLength(1);
  }));

test('420 photos, most of one finding, are printed in parts with every photo there', ({ page }) => {
  test.slow();
  const usual = wreck.photos!;
  const crowded = usual.find(({ subject }) => subject.startsWith('item:'))!.subject;
  const photos = [...usual, ...photosOf(crowded, 420 - usual.length)];
  return withPrintJob({ ...wreck, photos }, async (job) => {
    const { report, storage } = job;
    const full = await readPdf(job, exportFullPdf);
    const [proof, ...parts] = full.prints.map(photosIn);
    expect(proof).toBe(0);
    expect(parts.length).toBeGreaterThan(1);
    expectWithinLimit(full);

    expect(report.photos).toHaveLength(420);
    for (const { id, number } of report.photos) {
      const copies = ([480, 800] as const).map(async (size) => {
        const path = await storage.photoFiles.copy(report.inspectionId, id, size);
        const jpeg = Buffer.from(await storage.services.files.read(path));
        const at = full.bytes.indexOf(jpeg);
        return at >= 0 && !full.bytes.includes(jpeg, at + 1);
      });
      expect(await Promise.all(copies), `photo ${number}, stored once`).toContain(true);
    }
    const { length } = full.pages;
    full.pages.forEach((text, index) => expect(text).toContain(`Page${index + 1}of${length}`));
    await expectAllToLead(page, full);
  });
});

test('megabytes of text are split between pieces, and links cross the joins', ({ page }) => {
  const names = ['Engine', 'Cabin <b>--> "$&"', 'Brakes'];
  const contents = names.map((name) => linkTo(name, [name, ' ', pageOf(name, (at) => `p. ${at}`)]));
  const pages = () => [
    html`<section class="new-page">${contents}</section>`,
    ...names.map(
      (name) =>
        html`<section class="new-page" title="${'x'.repeat(2_500_000)}">
          <p style="height: 1200px">Before</p>
          <h2>${anchor(name, name)}${name}</h2>
        </section>`,
    ),
  ];
  const exporter = (job: ExportJob) => exportPdf(job, { title: '', photos: () => [], pages });
  return withPrintJob(bareDraft, async (job) => {
    const pdf = await readPdf(job, exporter);
    expectWithinLimit(pdf);
    const { bookmarks } = await expectAllToLead(page, pdf, pdf.prints.slice(3).join(''));
    expect(bookmarks).toMatchObject(names.map((title, at) => ({ title, page: 3 + 2 * at })));
  });
});

test('a blank print fails, and says so', () =>
  withPrintJob(bareDraft, async (job) => {
    const { files } = job.storage.services;
    const fileOf = (bytes: Uint8Array) => () =>
      files.write('blank', bytes).then(() => files.uri('blank'));
    const white = await PDFDocument.create();
    const noPages = await white.save({ addDefaultPage: false });
    [1, 2, 3].forEach(() => white.addPage());
    const blanks = [new Uint8Array(), noPages, await white.save()].map(fileOf);
    for (const toPdf of [...blanks, () => job.printer.toPdf('')]) {
      const blank = { ...job, printer: { ...job.printer, toPdf } };
      await expect(exportFullPdf(blank)).rejects.toThrow('printed a blank PDF');
    }
  }));
