import { draftWith, onceSigned, reportWith, settings } from '../../../../test/drafts';
import { cleanCar, itemsOf, wreck } from '../../../../test/pdf/vehicles';
import { patchEntry } from '../../../domain/inspection/edits';
import { patchAnswer } from '../../../domain/inspection/itemEdits';
import { buildReport } from '../../../domain/report/buildReport';
import { findSubject } from '../../../domain/report/subjects';
import { fullReport } from '../fullReport';
import { html } from '../html';
import { anchor } from '../navigation';
import { limitBar } from '../parts/limitBar';
import { sectionChapters } from './sections';

function contentOf(edits, template = cleanCar.template) {
  const report = onceSigned(reportWith(edits, template));
  return { report, signed: null, addendum: null, pictures: { jpegs: new Map(), damaged: [] } };
}

function wordsOf(title, content) {
  const lines = content.report.breakdown.filter((line) => line.title === title);
  return html`${sectionChapters(lines, content)}`.text
    .replace(/<\/?b>/g, '')
    .replace(/<[^>]*>/g, ' ')
    .replace(/&#(\d+);/g, (_, code) => String.fromCharCode(code))
    .replace(/\s+/g, ' ')
    .trim();
}

const pressure = itemsOf(cleanCar.template).find(({ label }) => label === 'Cold tire pressure');

it('prints each item and finding in its section, the findings by rank', () => {
  const content = contentOf(wreck.edits);
  for (const { id, title, items } of content.report.sections) {
    const words = wordsOf(title, content);
    const findings = content.report.findings.filter(({ sectionId }) => sectionId === id);
    const named = [...items.filter(({ finding }) => !finding), ...findings];
    expect(named.map((each) => each.title).filter((name) => !words.includes(name))).toEqual([]);
    const places = findings.map((finding) => words.indexOf(finding.title));
    expect(places).toEqual([...places].sort((a, b) => a - b));
  }
  expect(wordsOf('Tires', content)).toMatch(/to repair.*Tread is flagged.*Cold tire pressure/);
  expect(wordsOf('Brakes', content)).toMatch(/Pad life.*Reason: Pad not visible Left rear brake/);
  expect(wordsOf('Body', content)).toMatch(/Hood: dent.*1 pin.*Paint thickness.*Clear coat/);
});

it('anchors each finding and each line of the score once, with or without a section', () => {
  const sections = cleanCar.template.sections.filter(({ role }) => !role);
  const rated = patchEntry('code:P0301', {
    severityChoice: { flag: '', severity: 'major', raised: true },
  });
  const content = contentOf([...wreck.edits, rated], { ...cleanCar.template, sections });
  const { breakdown, findings } = content.report;
  expect(breakdown.slice(-4).map(({ title }) => title)).toEqual([
    'Tires',
    'Brakes',
    'Body',
    'Codes',
  ]);
  const { text } = html`${fullReport.pages(content)}`;
  const anchors = [
    ...breakdown.map(({ id, title }) => anchor(`section-${id}`, title)),
    ...findings.map(({ number }) => anchor(`finding-${number}`)),
  ];
  expect(anchors.filter((each) => text.split(each.text).length !== 2)).toEqual([]);
});

it('gives each reading its working and result, unless the inspector overrules them', () => {
  const tires = (answer) =>
    wordsOf('Tires', contentOf([...cleanCar.edits, patchAnswer(pressure, answer)]));
  const figures = [32, null, 16, 32];
  expect(tires({ figures })).toContain(
    'Left front 32 psi, 100% of the 32 psi placard Pass Right front Not measured Left rear 16 psi, 50% of the 32 psi placard Finding 1',
  );
  expect(tires({ figures, result: 'pass' })).toMatch(/Left rear: 16 psi.* Pass Inspector’s call/);
});

it('gives one line to a section with nothing in it, and more once it holds anything', () => {
  const { items } = cleanCar.template.sections.find(({ title }) => title === 'Test drive');
  const skipped = contentOf(items.map((item) => patchAnswer(item, { skipReason: 'No plates' })));
  expect(wordsOf('Test drive', skipped)).toMatch(
    /^Test drive 0 of \d+ inspected · No plates Not inspected$/,
  );
  expect(wordsOf('Tires', contentOf([patchEntry('tire:lf', { dot: '1023' })]))).toContain('Wk 10');
  const noted = contentOf([patchEntry('panel:hood', { note: 'Wrapped' })]);
  expect(wordsOf('Body', noted)).toContain('Wrapped');
});

it('ticks the placard on each pressure bar', () => {
  const content = contentOf([...cleanCar.edits, patchAnswer(pressure, { figures: [32, 16] })]);
  const { readings } = findSubject(content.report, `item:${pressure.id}`);
  const [right, low] = readings.slice(0, 2).map((reading) => {
    const bar = limitBar(reading, readings, 100).text;
    return { tick: Number(/d="M([\d.]+)/.exec(bar)[1]), dot: Number(/cx="(.+?)"/.exec(bar)[1]) };
  });
  expect([right.dot, low.tick]).toEqual([right.tick, right.tick]);
  expect(low.dot).toBeLessThan(low.tick);
});

it('numbers photos upward through the pages', () => {
  const draft = draftWith(wreck.edits, wreck.template);
  const photos = [...wreck.photos, { subject: 'code:P0301' }].map(({ subject }, sequence) => ({
    ...{ id: `photo-${sequence}`, subject, sequence, takenAt: draft.createdAt },
    ...{ width: 4, height: 3, marks: [], caption: '' },
  }));
  const report = buildReport({ ...draft, photos }, settings);
  const { text } = html`${fullReport.pages({ ...contentOf([]), report })}`;
  expect(text.match(/Photo \d+/g)).toEqual(photos.map((_, index) => `Photo ${index + 1}`));
});
