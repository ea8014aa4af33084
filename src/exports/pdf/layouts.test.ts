import { readyToSign, reportWith, smallTemplate, voltage } from '../../../test/drafts';
import { CAMPAIGN, cleanCar, depths, itemsOf, RECALLS } from '../../../test/pdf/vehicles';
import { type Edit, patchEntry } from '../../domain/inspection/edits';
import { patchAnswer, recordFigure } from '../../domain/inspection/itemEdits';
import { reportAddendum } from '../../domain/report/reportAddendum';
import { readingSchema } from '../../domain/topics/codes/reading';
import type { Content } from './content';
import { fullReport } from './fullReport';
import { html } from './html';
import { summary } from './summary';

const report = reportWith([readyToSign, recordFigure(voltage, 0, 12.1)]);
const draft: Content = {
  report,
  signed: null,
  addendum: null,
  pictures: { jpegs: new Map(), damaged: [] },
};
const signed: Content = {
  ...draft,
  signed: {
    status: 'signed',
    id: report.inspectionId,
    record: { format: 1, signedAt: '2025-06-15T11:00:00-04:00', report },
    recordJson: '',
    fingerprint: 'f'.repeat(64),
    addendum: {},
  },
};

describe.each([fullReport, summary])('$title', ({ pages }) => {
  function soundCarWith(...edits: Edit[]) {
    const report = reportWith([...cleanCar.edits, ...edits], cleanCar.template);
    const printed = pages({ ...draft, report });
    return { first: printed[0]!.text, all: html`${printed}`.text };
  }

  it('does not let one pass look like a perfect car', () => {
    const report = reportWith([readyToSign], cleanCar.template);
    const { text } = html`${pages({ ...draft, report })}`;
    expect(text).toMatch(/100\.0.*Partial score.*Only 1 of \d+ inspected/s);
    expect(text).not.toMatch(/of 100|% covered/);
    expect(soundCarWith().first).toMatch(/of 100.*Condition score/s);
  });

  it('keeps the checks for other vehicles off page 1', () => {
    expect(soundCarWith().first).not.toMatch(/n’t apply|Left out/);
  });

  it('names no pad or rotor on a vehicle with drums', () => {
    const report = reportWith([
      patchEntry('facts', { drumAxles: ['front', 'rear'] }),
      patchEntry('brake:lf', { padPct: 20, rotor: 'replace', rotorMm: 8, rotorMinMm: 9 }),
      patchEntry('brake:rf', { padNotVisible: true }),
    ]);
    const { text } = html`${pages({ ...draft, report })}`;
    expect(text).toMatch(/shoe worn to 20%.*Shoe life.*Not removed/s);
    expect(text).not.toMatch(/\b(pad|rotor)s?\b/i);
  });

  it('prints nothing of a survey that the template leaves out', () => {
    const report = reportWith([], {
      ...smallTemplate,
      sections: smallTemplate.sections.slice(0, 1),
      surveys: [],
    });
    const { text } = html`${pages({ ...draft, report })}`;
    expect(text.match(/.{0,40}\b(tires?|tread|brakes?|pads?|paint)\b.{0,40}/gi)).toBeNull();
  });

  it('does not count a survey that is left out in its section', () => {
    const report = reportWith([], { ...cleanCar.template, surveys: [] });
    expect(html`${pages({ ...draft, report })}`.text).not.toMatch(/(Tire|Brake) measurements/);
  });

  it('prints a drawn signature only once the record is locked', () => {
    expect(html`${pages(draft)}`.text).not.toContain(report.signoff.signature);
    const { text } = html`${pages(signed)}`;
    expect(text).toContain(report.signoff.signature);
    expect(text).toContain('11:00 AM (UTC-04:00)');
  });

  it('shows a finding’s figure beside its limit on the first page', () => {
    expect(pages(draft)[0]!.text).toMatch(
      /12\.1 V, under the 12\.4 V limit.*Typical limit: Min 12\.4 V/s,
    );
  });

  it('says when a finding on a good figure is the inspector’s call', () => {
    const report = reportWith([patchAnswer(voltage, { figures: [12.6], result: 'fail' })]);
    expect(pages({ ...draft, report })[0]!.text).toContain('Inspector’s call. 12.6 V');
  });

  it('claims that everything was inspected only when nothing was checked in part', () => {
    const everything = 'Every checklist item that applies was inspected';
    const items = itemsOf(cleanCar.template);
    const fluid = items.find(({ kind }) => kind === 'fluid')!;
    const labelled = items.filter(({ readings }) => readings.length > 0);
    const notApplicable = labelled.map((item) => patchAnswer(item, { result: 'na' }));
    expect(soundCarWith(...notApplicable).first).toContain(everything);

    const { first, all } = soundCarWith(
      ...notApplicable.slice(1),
      patchAnswer(labelled[0]!, { figures: [32] }),
      patchAnswer(fluid, { condition: 'notChecked' }),
      patchEntry('brake:lf', { rotor: null }),
    );
    expect(all).not.toContain(everything);
    const [listed] = first.match(/3 items checked only in part:.*?<\/p>/s)!;
    for (const title of [fluid.label, labelled[0]!.label, 'Left front brake']) {
      expect(listed).toContain(title);
    }
  });

  it('follows each count of gaps with its own list, however long the other is', () => {
    const report = reportWith([patchEntry('brake:lf', { padPct: 80 })], cleanCar.template);
    const words = pages({ ...draft, report })[0]!
      .text.replace(/<[^>]*>/g, '')
      .replace(/\s+/g, ' ');
    expect(words).toMatch(
      /\d+ items not inspected: \d+ in [^·]+ more · 1 item checked only in part: Left front brake/,
    );
  });

  it('words a tire’s result as the screen and the CSV do', () => {
    const { first, all } = soundCarWith(patchEntry('tire:lf', { inner: null }));
    expect(first).toContain('Left front tire (Partly measured)');
    expect(all).toMatch(/Partly measured\s*<\/span\s*>/);
    expect(all).toContain('No flags');
  });

  it('names codes and unrated notes on the first page, and claims nothing clean', () => {
    const prius = soundCarWith(patchEntry('scan', { typed: [{ code: 'P0A80', kind: 'stored' }] }));
    expect(prius.first).toContain('P0A80: Hybrid or EV battery needs replacing');
    expect(prius.all).not.toContain('No findings');
    const { first } = soundCarWith(patchEntry('tire:lf', { note: 'Cords showing' }));
    expect(first).toContain('Left front tire: Cords showing');
    expect(first).not.toContain('No findings in what was inspected');
  });

  it('tells a late do-not-drive campaign from a signed one with the same warning', () => {
    const late = { ...CAMPAIGN, campaign: '00V000009' };
    const firstPage = (known, found) => {
      const report = reportWith([patchEntry('recalls', { ...RECALLS, campaigns: known })]);
      const addendum = reportAddendum({ recalls: { ...RECALLS, campaigns: found } });
      return pages({ ...signed, report, addendum })[0]!.text;
    };
    expect(firstPage([CAMPAIGN], [CAMPAIGN])).not.toContain('after signing');
    expect(firstPage([CAMPAIGN], [CAMPAIGN, late])).toContain('1 more found after signing');
    expect(firstPage([], [late])).toContain('Recall found after signing');
  });

  it('misses no scan on a car that is too old for one, yet prints a typed code', () => {
    const classic = patchEntry('details', { overrides: { year: '1969' } });
    const { all } = soundCarWith(classic);
    expect(all).toContain('Too old for a code scan');
    expect(all).not.toMatch(/scan (was )?recorded/);
    const typed = patchEntry('scan', { typed: [{ code: 'P0301', kind: 'stored' }] });
    expect(soundCarWith(classic, typed).all).toContain('1 code typed');
  });

  it('says on the first page that codes and recalls are unknown, until they are known', () => {
    expect(soundCarWith().first).toContain('No code scan · Recalls unknown');
    const known = [patchEntry('scan', { cleanElsewhere: true }), patchEntry('recalls', RECALLS)];
    expect(soundCarWith(...known).first).not.toMatch(/No code scan|Recalls unknown/);
  });

  it('gives the tread limits in the unit of the readings too', () => {
    expect(soundCarWith().all).toContain('below 4/32 and worn out at 2/32');
    expect(soundCarWith(patchEntry('tire:lf', depths(5, 5, 5, 'mm'))).all).toContain(
      'below 4/32 (about 3.2 mm) and worn out at 2/32 (about 1.6 mm)',
    );
  });

  it('says beside a clean scan and a count of recalls what they leave out', () => {
    const none = { codes: [], extent: 'whole' };
    const reading = readingSchema.parse({
      adapterName: 'Sample adapter',
      readAt: report.createdAt,
      stored: none,
      pending: none,
    });
    const { all } = soundCarWith(patchEntry('scan', { reading }), patchEntry('recalls', RECALLS));
    expect(all).toContain('ABS and airbags not covered');
    expect(all).toContain('By model, not by VIN');
  });
});

it('names unrated notes on the summary’s first page, after the findings', () => {
  const report = reportWith([
    recordFigure(voltage, 0, 12.1),
    patchEntry('brake:lf', { note: 'New caliper.' }),
    patchEntry('panel:hood', { note: 'Wrapped' }),
  ]);
  expect(summary.pages({ ...draft, report })[0]!.text).toMatch(
    /12\.1 V, under.*Left front brake: New caliper; Hood paint: Wrapped/s,
  );
});

it('prints no sum for a finding that costs nothing', () => {
  const failed = (id) => patchEntry(`item:${id}`, { result: 'fail' });
  const report = reportWith([failed('cabin.heating'), failed('cabin.hotVent')], cleanCar.template);
  const { text } = html`${fullReport.pages({ ...draft, report })}`;
  expect(text).toMatch(/already counts under.*>\s*No points\s*</s);
  expect(text).not.toMatch(/\b0 × [\d.]+ = 0/);
});
