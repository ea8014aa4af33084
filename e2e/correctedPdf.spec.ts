import { expect, test } from '@playwright/test';
import { exportCsv } from '../src/exports/csv/exportCsv';
import type { ExportJob } from '../src/exports/exportJob';
import { exportFullPdf, exportSummaryPdf } from '../src/exports/pdf/exportPdf';
import { tradeIn, writeOff } from '../test/pdf/frontPages';
import { overflowing } from '../test/pdf/overflowing';
import { withPrintJob } from '../test/pdf/printJob';
import { readPdf } from '../test/pdf/readPdf';
import { readCsv } from '../test/readExports';

const FINGERPRINT = '8673b4bc'.padEnd(64, 'd0');
const REPLACES = 'Replaces the report signed Jun 14, 2025, 2:14 PM';

function corrected(job: ExportJob, reason: string, changes: string[]): ExportJob {
  const correction = {
    replacesId: 'original',
    replacesFingerprint: FINGERPRINT,
    replacesSignedAt: '2025-06-14T14:14:00-04:00',
    reason,
    changes,
  };
  const report = { ...job.report, correction };
  if (job.inspection.status !== 'signed') throw new Error('The scenario is not signed.');
  return {
    ...job,
    report,
    inspection: { ...job.inspection, record: { ...job.inspection.record, report } },
  };
}

test('both PDFs and the CSV say what a correction replaces, why, and what changed', () =>
  withPrintJob(tradeIn, async (original) => {
    const reason = 'The client’s name was <b>mistyped</b>.';
    const changes = ['Asking price: $21,900 → $19,900', 'Client: Whitfeild → Whitfield'];
    const job = corrected(original, reason, changes);
    for (const write of [exportFullPdf, exportSummaryPdf]) {
      const { lacks, pages } = await readPdf(job, write);
      expect(lacks([REPLACES, reason, 'begins 8673b4bc', 'Correction signed'], 0)).toEqual([]);
      expect(lacks([FINGERPRINT, ...changes], pages.length - 1)).toEqual([]);
    }
    const { paths } = await exportCsv(job);
    const cells = readCsv(await job.storage.services.files.read(paths[0]!)).flatMap(Object.values);
    expect(cells).toEqual(expect.arrayContaining([REPLACES, FINGERPRINT, reason, ...changes]));
  }));

test('a long reason and many changes print whole, and leave the summary two pages', () =>
  withPrintJob({ ...writeOff, signed: true, photos: [] }, async (original) => {
    const words = Array.from({ length: 200 }, (_, index) => `because${index}.`);
    const changes = Array.from(
      { length: 70 },
      (_, index) => `Finding removed: Part ${index}: failed (minor)`,
    );
    const job = corrected(original, words.join(' '), changes);
    const full = await readPdf(job, exportFullPdf);
    expect(full.lacks([...words, ...changes, '70 changes'])).toEqual([]);
    expect(full.lacks([`${job.report.findings.length} in all, ranked`], 0)).toEqual([]);

    const summary = await readPdf(job, exportSummaryPdf);
    expect(summary.pages).toHaveLength(2);
    expect(summary.lacks([REPLACES, 'Do not drive', job.report.findings[0]!.title], 0)).toEqual([]);
    expect(summary.lacks([FINGERPRINT, changes[0]!, '67 more in the full report'], 1)).toEqual([]);
  }));

test('a crowded summary lists the pins that fit above its changes, and counts the rest', () =>
  withPrintJob(
    { ...overflowing, settings: writeOff.settings, signed: true, photos: [] },
    async (original) => {
      const job = corrected(original, 'A typo.', ['First', 'Second', 'Third']);
      const { pages } = await readPdf(job, exportSummaryPdf);
      const listed = pages[1]!.match(/:damageMinor/g)!.length;
      const [, rest] = /Minorand(\d+)more/.exec(pages[1]!)!;
      expect(listed).toBeLessThan(5);
      expect(listed + Number(rest)).toBe(job.report.pins.length);
    },
  ));
