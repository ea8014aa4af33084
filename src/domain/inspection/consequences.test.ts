import fc from 'fast-check';
import { draftWith, oil, reportWith, settings, voltage } from '../../../test/drafts';
import { toggleQuickNote } from '../basics/remarks';
import { tread } from '../basics/tread';
import { buildReport } from '../report/buildReport';
import { nextGap } from '../report/gaps';
import { findSubject } from '../report/subjects';
import { section, startingTemplate } from '../templates/starting/assemble';
import { newItem } from '../templates/template';
import { setPad, setRotor } from './brakeEdits';
import { settle } from './consequences';
import { applyChanges, patchEntry } from './edits';
import { parseEntry } from './entries';
import { chooseFlagSeverity, rewriteNote } from './findingEdits';
import { chooseResult, chooseSeverity, recordFigure, recordFluid } from './itemEdits';
import { addPin } from './pinEdits';

/** An edit that a screen makes from what it shows of the subject. */
const on = (subject, edit) => (draft) =>
  edit(findSubject(buildReport(draft, settings), subject))(draft);
const rate = (subject, severity) =>
  on(subject, (shown) => (shown.definition ? chooseSeverity : chooseFlagSeverity)(shown, severity));
const tapNote = (subject, phrase) =>
  on(subject, (shown) => rewriteNote(shown, (note) => toggleQuickNote(note, phrase)));
const after = (subject, ...edits) => findSubject(reportWith(edits), subject);

const volts = (value) => recordFigure(voltage, 0, value);
const call = (result) => chooseResult(voltage, result);
const depths = (...values) => {
  const [outer, center, inner] = values.map((value) => tread(value, '32nds'));
  return patchEntry('tire:lf', { outer, center, inner });
};
const paint = (panel, microns) => patchEntry(`panel:${panel}`, { microns });
const thickHood = [paint('roof', 100), paint('trunk', 100), paint('hood', 200)];

/** The last edit's lapses, and the subject once the first of them is undone. */
function lapsesOf(subject, edits, template?) {
  const draft = draftWith(edits.slice(0, -1), template);
  const { changes, lapses } = settle(draft, edits.at(-1), settings);
  const edited = applyChanges(draft, changes);
  const undone = applyChanges(edited, settle(edited, lapses[0].undo, settings).changes);
  return [lapses.map(({ what }) => what), findSubject(buildReport(undone, settings), subject)];
}

describe('the inspector’s call on a figure', () => {
  it.each([
    ['agreeing with it is no call', [volts(12.6), call('pass'), volts(11.6)], 'fail'],
    ['nor is agreeing with a fail', [volts(11.6), call('fail'), volts(12.6)], 'pass'],
    [
      'nor is going back to its grade',
      [volts(12.6), call('fail'), call('pass'), volts(12.2)],
      'advisory',
    ],
    ['a figure ends an N/A', [call('na'), volts(11.6)], 'fail'],
    ['a worse call stays', [volts(12.2), call('fail'), volts(12.6)], 'fail'],
    ['one made without a figure stays', [call('fail'), volts(12.6)], 'fail'],
    ['a milder one stays while the grade does', [volts(12.2), call('pass'), volts(12.1)], 'pass'],
    ['a milder one lapses when it worsens', [volts(12.2), call('pass'), volts(11.6)], 'fail'],
  ])('%s', (_name, edits, outcome) => {
    expect(after('item:voltage', ...edits).outcome).toBe(outcome);
  });

  it('comes back with Undo, over the new figure', () => {
    expect(lapsesOf('item:voltage', [volts(12.2), call('pass'), volts(11.6)])).toMatchObject([
      ['call'],
      { outcome: 'pass', inspectorsCall: true, readings: [{ figure: 11.6 }] },
    ]);
  });

  it('never passes a figure worse than the one that was passed', () => {
    const step = fc.constantFrom(12.6, 12.2, 11.6, null, 'pass', 'advisory', 'fail', 'na');
    fc.assert(
      fc.property(fc.array(step, { maxLength: 8 }), (steps) => {
        const edits = steps.map((each) => (typeof each === 'string' ? call(each) : volts(each)));
        const { outcome, readings } = after('item:voltage', ...edits);
        if (outcome !== 'pass' || readings[0].figure === 12.6) return;
        const passed = after('item:voltage', ...edits.slice(0, steps.lastIndexOf('pass')));
        expect(readings[0].figure).toBeGreaterThanOrEqual(passed.readings[0].figure);
      }),
    );
  });
});

describe('a fluid', () => {
  const state = (level, condition = 'clean') => recordFluid(oil, { level, condition });

  it('goes on grading itself after its lit Pass is tapped', () => {
    expect(
      after('item:oil', state('ok'), chooseResult(oil, 'pass'), state('ok', 'contaminated'))
        .outcome,
    ).toBe('fail');
  });

  it('passes once OK, after its severity was raised and put back', () => {
    const edits = [
      state('low'),
      rate('item:oil', 'moderate'),
      rate('item:oil', 'minor'),
      state('ok'),
    ];
    expect(after('item:oil', ...edits)).toMatchObject({ outcome: 'pass', finding: null });
  });

  it('no longer holds up Continue once it is marked as not checked', () => {
    const template = startingTemplate('sedan', 'Two', [
      section('Fluids', 'fluids', 1, [oil, voltage]),
    ]);
    expect(nextGap(reportWith([state('notChecked', 'notChecked')], template)).subject).toBe(
      'item:voltage',
    );
  });
});

describe('the inspector’s severity on a tire, brake or panel', () => {
  it.each([
    ['tire:lf', [depths(8, 7, 5)], [patchEntry('tire:lf', { dot: '1014' })]],
    ['tire:lf', [depths(8, 8, 8)], [depths(3, 3, 3), depths(9, 9, 9)]],
    ['brake:lf', [setRotor('lf', 'grooved')], [setRotor('lf', null), setRotor('lf', 'grooved')]],
    ['panel:hood', thickHood, [paint('roof', null), paint('roof', 105)]],
  ])('stays raised on %s', (subject, first, then) => {
    expect(after(subject, ...first, rate(subject, 'safety'), ...then).finding.severity).toBe(
      'safety',
    );
  });

  it('never hides a worse flag once raised, and can be taken back', () => {
    const raised = [depths(8, 8, 8), rate('tire:lf', 'minor')];
    expect(after('tire:lf', ...raised, depths(2, 2, 2)).finding.severity).toBe('safety');
    expect(after('tire:lf', ...raised, rate('tire:lf', null)).finding).toBeNull();
  });

  it('lapses for good, once lowered, when a worse flag comes', () => {
    const lowered = [depths(3, 3, 3), rate('tire:lf', 'minor')];
    const severityAfter = (...edits) => after('tire:lf', ...lowered, ...edits).finding.severity;
    expect(severityAfter(depths(3, 4, 4))).toBe('minor');
    expect(severityAfter(depths(2, 3, 3))).toBe('safety');
    expect(severityAfter(depths(2, 3, 3), depths(3, 3, 3))).toBe('moderate');
    expect(lapsesOf('tire:lf', [...lowered, depths(2, 3, 3)])).toMatchObject([
      ['severity'],
      { finding: { severity: 'minor' }, gradedSeverity: 'moderate' },
    ]);
  });

  it('keeps the direction of a choice made in format 1', () => {
    const raised = (severity) =>
      parseEntry('tire:lf', { severityChoice: { flag: 'low-tread', severity } }).severityChoice
        .raised;
    expect(['minor', 'major'].map(raised)).toEqual([false, true]);
  });
});

describe('when a finding goes', () => {
  it('its estimate does not pass to the next one', () => {
    const priced = [setRotor('lf', 'replace'), patchEntry('brake:lf', { estimate: 600 })];
    expect(
      after('brake:lf', ...priced, setRotor('lf', 'good'), setPad('lf', 10)).finding.estimate,
    ).toBeNull();
  });

  it('its quick notes go too, its typed note stays, and Undo brings back all of it', () => {
    const seal = newItem({
      id: 'seal',
      label: 'Seal',
      kind: 'check',
      quickNotes: ['Oil dripping'],
    });
    const template = startingTemplate('sedan', 'One', [section('Engine', 'engine', 1, [seal])]);
    const edits = [
      patchEntry('item:seal', { note: 'Seen from below.' }),
      tapNote('item:seal', 'Oil dripping'),
      chooseResult(seal, 'fail'),
      patchEntry('item:seal', { estimate: 90 }),
      chooseResult(seal, 'pass'),
    ];
    expect(findSubject(reportWith(edits, template), 'item:seal').note).toBe('Seen from below.');
    expect(lapsesOf('item:seal', edits, template)).toMatchObject([
      ['remarks'],
      { outcome: 'fail', note: 'Seen from below. Oil dripping.', finding: { estimate: 90 } },
    ]);
  });

  it('they wait unprinted if the median ended it, and return with it', () => {
    const noted = [
      ...thickHood,
      tapNote('panel:hood', 'Orange peel'),
      patchEntry('panel:hood', { estimate: 400 }),
      paint('roof', 200),
    ];
    expect(after('panel:hood', ...noted)).toMatchObject({ note: '', finding: null });
    expect(after('panel:hood', ...noted, paint('roof', 100))).toMatchObject({
      note: 'Orange peel.',
      finding: { estimate: 400 },
    });
  });

  it('likewise if a threshold ended it', () => {
    const draft = draftWith([depths(3, 3, 3), tapNote('tire:lf', 'Plugged puncture')]);
    const noteAt = (threshold) =>
      buildReport(draft, { ...settings, treadThreshold: tread(threshold, '32nds') }).tires[0].note;
    expect([noteAt(3), noteAt(4)]).toEqual(['', 'Plugged puncture.']);
  });
});

it('drops a pin’s quick notes with its type, keeps the typed note, and offers both back', () => {
  const edits = [
    addPin('a', 'sedan', { x: 0.5, y: 0.2 }),
    patchEntry('pin:a', { type: 'rust', note: 'By the badge.' }),
    tapNote('pin:a', 'Rusted through'),
    patchEntry('pin:a', { type: 'dent' }),
  ];
  expect(after('pin:a', ...edits).note).toBe('By the badge.');
  expect(lapsesOf('pin:a', edits)).toMatchObject([
    ['notes'],
    { type: 'rust', note: 'By the badge. Rusted through.' },
  ]);
});
