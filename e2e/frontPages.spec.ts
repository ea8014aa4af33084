import { expect, test } from '@playwright/test';
import { patchEntry } from '../src/domain/inspection/edits';
import { exportFullPdf, exportSummaryPdf } from '../src/exports/pdf/exportPdf';
import { REASON } from '../test/drafts';
import { BUSINESS, writeOff } from '../test/pdf/frontPages';
import { longestNote } from '../test/pdf/overflowing';
import { withPrintJob } from '../test/pdf/printJob';
import { readPdf } from '../test/pdf/readPdf';

const ALERTS = [
  'Check-engine light on',
  'P0301: Misfire on cylinder 1',
  'Codes may have been cleared recently',
  'Recall warning for this model: Do not drive',
  'Noted, not rated',
  'Seller refused',
];

test('the buyer can decide from page 1 of either PDF', () =>
  withPrintJob({ ...writeOff, photos: writeOff.photos!.slice(0, 4) }, async (job) => {
    const { findings, sections } = job.report;
    const headlines = findings.map(({ number, title }) => number + title);
    const full = await readPdf(job, exportFullPdf);
    const summary = await readPdf(job, exportSummaryPdf);
    for (const { lacks, pages } of [full, summary]) {
      const facts = [...Object.values(BUSINESS), '$21,900', 'See finding', 'Walk away', REASON];
      expect(lacks([...facts, ...ALERTS, ...headlines.slice(0, 2)], 0)).toEqual([]);
      expect(pages[0]).not.toContain('Shortened');
      expect(lacks([BUSINESS.businessName], 1)).toEqual([]);
      pages.forEach((page) => expect(page.match(/Treadmark/g)).toHaveLength(1));
    }

    const titles = sections.map(({ title }) => title);
    expect(full.lacks(['Is the mileage genuine?', 'Not answered', ...titles], 1)).toEqual([]);

    // The list of the rest is headed once on each page that it runs on to.
    const first = full.pages.findIndex((page) => page.includes('Remainingfindings'));
    const last = full.pages.findIndex((page) => page.includes(`Forall${findings.length}findings`));
    expect(last).toBeGreaterThan(first + 1);
    expect(full.pages.map((page) => page.split('Remainingfindings,continued').length - 1)).toEqual(
      full.pages.map((_, page) => Number(page > first && page <= last)),
    );

    // Whatever fits, the summary names the worst and counts exactly the rest, once.
    const unnamed = summary.lacks(headlines, 0);
    expect(unnamed).toEqual(headlines.slice(-unnamed.length));
    expect(findings.length - unnamed.length).toBeGreaterThanOrEqual(job.report.safetyCount);
    expect(summary.pages[0]!.match(/morefindings/g)).toHaveLength(1);
    expect(summary.lacks([`${unnamed.length} more findings in the full report`], 0)).toEqual([]);
    expect(summary.pages).toHaveLength(2);
  }));

test('the longest reason pushes no alert off page 1, and only the summary cuts it', () => {
  const words = longestNote('why');
  const edits = [...writeOff.edits, patchEntry('signoff', { reason: words.join(' ') })];
  return withPrintJob({ ...writeOff, edits, photos: [] }, async (job) => {
    const full = await readPdf(job, exportFullPdf);
    expect(full.lacks([...ALERTS, words[0]!], 0)).toEqual([]);
    const [front] = full.pages.join('').split('Worstfindings');
    expect(words.filter((word) => !front!.includes(word))).toEqual([]);

    const summary = await readPdf(job, exportSummaryPdf);
    const worst = job.report.findings[0]!.title;
    expect(summary.lacks([...ALERTS, words[0]!, 'Shortened', worst], 0)).toEqual([]);
  });
});
