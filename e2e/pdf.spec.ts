import { expect, test } from '@playwright/test';
import type { SignedInspection } from '../src/domain/record/inspection';
import { beyondHeadline } from '../src/domain/report/headline';
import { AFTER_SIGNING } from '../src/domain/report/reportAddendum';
import { limitOf, measuredOf } from '../src/domain/report/itemTexts';
import { allSubjects } from '../src/domain/report/subjects';
import { exportFullPdf, exportSummaryPdf } from '../src/exports/pdf/exportPdf';
import { REASON, VIN } from '../test/drafts';
import { AWKWARD, longestNote, overflowing } from '../test/pdf/overflowing';
import { withPrintJob } from '../test/pdf/printJob';
import { readPdf } from '../test/pdf/readPdf';
import { bareDraft, CAMPAIGN, cleanCar, itemsOf, motorcycle, wreck } from '../test/pdf/vehicles';

test('a signed report prints all that was recorded, with every photo', () =>
  withPrintJob(wreck, async (job) => {
    const { report, storage } = job;
    const { result, pages, lacks, bytes } = await readPdf(job, exportFullPdf);
    expect(result).toMatchObject({ pages: pages.length, damaged: [] });
    pages.forEach((text, index) => {
      const furniture = [VIN, '2019 Honda Civic', `Page ${index + 1} of ${pages.length}`];
      expect(lacks(furniture, index)).toEqual([]);
      expect(text).not.toContain('DRAFT');
    });

    const onCover = [
      'scanned from the barcode',
      'Master technician',
      'Walk away',
      'Do not drive',
      'Seller refused',
    ];
    expect(lacks(onCover, 0)).toEqual([]);
    const { fingerprint } = job.inspection as SignedInspection;
    expect(lacks([REASON, fingerprint, '100 − Σ (finding penalty × section weight)'], -1)).toEqual(
      [],
    );

    const items = report.sections.flatMap((section) => section.items);
    const recorded = [
      // Labelled readings have a row each.
      ...items.flatMap((item) => [
        item.title,
        limitOf(item),
        ...(item.readings.length > 1 ? measuredOf(item).split(/[,;:] /) : [measuredOf(item)]),
      ]),
      ...allSubjects(report).map(({ note, finding }) =>
        finding ? beyondHeadline(finding, note) : note,
      ),
      ...report.findings.flatMap((finding) => [
        finding.title,
        beyondHeadline(finding, finding.detail),
      ]),
      ...report.photos.map(
        ({ number, imported }) => `Photo ${number} · ${imported ? 'Imported' : '10:30'}`,
      ),
      ...report.scan.codes.map(({ code }) => code),
      ...report.scan.monitors.map(({ name, label }) => name + label),
      ...report.scan.statements,
      report.scan.clearedNotice,
      ...report.recalls.statements,
      ...[CAMPAIGN.component, CAMPAIGN.summary, CAMPAIGN.consequence, CAMPAIGN.remedy],
      'Inspector’s call',
      'DOT 4B 9X ABCD 2212',
      'dent, 2 in',
      '21.6 mm, 0.4 mm below the 22.0 mm stamped minimum',
      'Only recorded: stamped minimum not entered',
    ];
    expect(lacks(recorded)).toEqual([]);
    for (const { id, number } of report.photos) {
      const copy = await storage.photoFiles.copy(report.inspectionId, id, 800);
      expect(
        bytes.includes(Buffer.from(await storage.services.files.read(copy))),
        `photo ${number}`,
      ).toBe(true);
    }
  }));

test('an almost empty draft has DRAFT on every page and claims nothing', () =>
  withPrintJob(bareDraft, async (job) => {
    const full = await readPdf(job, exportFullPdf);
    const summary = await readPdf(job, exportSummaryPdf);
    expect(summary.pages).toHaveLength(2);
    for (const { pages, lacks } of [full, summary]) {
      pages.forEach((text) => expect(text).toContain('DRAFT'));
      expect(lacks(['Nothing recorded', 'damage marked', 'Draft, not signed'])).toEqual([]);
      expect(pages.join('')).not.toMatch(/Nofindings|Signed|\$0/);
    }
    expect(full.lacks(itemsOf(bareDraft.template).map(({ label }) => label))).toEqual([]);
  }));

test('the summary has two pages with no findings', () =>
  withPrintJob(cleanCar, async (job) => {
    const { pages, lacks } = await readPdf(job, exportSummaryPdf);
    expect(pages).toHaveLength(2);
    expect(lacks(['100.0', 'Proceed', 'No findings in what was inspected', REASON], 0)).toEqual([]);
    expect(lacks(['What is sound', 'Signed and locked'], 1)).toEqual([]);
    expect(pages.join('')).not.toContain('DRAFT');
  }));

test('with everything at its limit, the summary has two pages and the report loses nothing', () =>
  withPrintJob(overflowing, async (job) => {
    const { findings, photos, vehicle, inspector, business, questions } = job.report;
    expect(findings.length).toBeGreaterThan(150);
    const summary = await readPdf(job, exportSummaryPdf);
    expect(summary.pages).toHaveLength(2);
    const onFirstPage = [
      findings[0]!.title.slice(0, 20),
      'more findings',
      'items not inspected',
      'WHY1000',
      'Shortened',
    ];
    expect(summary.lacks(onFirstPage, 0)).toEqual([]);
    const inspection = { ...job.inspection, altered: true, replacedAt: job.report.createdAt };
    const warned = await readPdf({ ...job, inspection }, exportSummaryPdf);
    const warnings = ['Ask for the original', 'Ask for the newer report'];
    expect(warned.lacks([...warnings, ...onFirstPage], 0)).toEqual([]);
    const { fingerprint } = job.inspection as SignedInspection;
    expect(summary.lacks(['and 9 more', fingerprint], 1)).toEqual([]);

    const full = await readPdf(job, exportFullPdf);
    full.pages.forEach((text) => expect(text).toContain(vehicle.vin));
    const recorded = [
      ...['fault', 'sound', 'WHY', 'term', 'answer'].flatMap(longestNote),
      ...photos.map(({ number }) => `Photo ${number} ·`),
      ...[vehicle.clientName, vehicle.location, inspector.name, inspector.credentials],
      business.name,
      ...[...findings, ...questions].map(({ title }) => title),
      `Note ${AWKWARD} Second line`,
    ];
    expect(full.lacks(recorded)).toEqual([]);
    expect(summary.lacks([`Client ${AWKWARD}`])).toEqual([]);
  }));

test('a motorcycle’s report names damaged photos and keeps late recalls apart', () =>
  withPrintJob(motorcycle, async (job) => {
    const { photoFiles, services } = job.storage;
    const [first, second] = job.report.photos.map(({ id }) =>
      photoFiles.original(job.inspection.id, id),
    );
    await services.files.remove(first!);
    await services.files.write(second!, Uint8Array.of(1));

    const { result, lacks, pages } = await readPdf(job, exportFullPdf);
    expect(result.damaged).toMatchObject([{ damage: 'missing' }, { damage: 'altered' }]);
    expect(lacks(['photo 1 is missing', 'photo 2 was altered', 'unverified'], 0)).toEqual([]);
    expect(lacks(['Photo 2 · 10:30 AM · File altered'])).toEqual([]);
    expect(lacks([AFTER_SIGNING, CAMPAIGN.summary])).toEqual([]);
    const pageOf = (text: string) => pages.findIndex((page) => page.includes(text));
    expect(pageOf(CAMPAIGN.campaign)).toBe(pageOf('Fingerprint') + 1);
    expect(pageOf('Paintthickness')).toBe(-1);
  }));
