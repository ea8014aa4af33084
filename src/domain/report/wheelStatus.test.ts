import { reportWith } from '../../../test/drafts';
import { gapReason } from '../../i18n/describeGap';
import { tread } from '../basics/tread';
import { setRotor } from '../inspection/brakeEdits';
import { patchEntry } from '../inspection/edits';
import { chooseFlagSeverity } from '../inspection/findingEdits';
import { gapsBySection } from './gaps';
import { wheelStatus } from './wheelStatus';

it('calls a half-measured tire partly measured, wherever it is named', () => {
  const report = reportWith([patchEntry('tire:lf', { outer: tread(7, '32nds') })]);
  expect(report.tires.slice(0, 2).map(wheelStatus)).toEqual(['partlyMeasured', 'notInspected']);
  const { gaps } = gapsBySection(report).find(({ sectionTitle }) => sectionTitle === 'Tires');
  expect(gaps.slice(0, 2).map(gapReason)).toEqual(['Partly measured', '']);
});

it('shows a flag at the severity that the inspector gave its finding', () => {
  const grooved = setRotor('lf', 'grooved');
  const raised = chooseFlagSeverity(reportWith([grooved]).brakes[0], 'safety');
  expect(reportWith([grooved, raised]).brakes[0]).toMatchObject({
    flags: [{ title: 'Rotor wear', severity: 'safety' }],
    gradedSeverity: 'minor',
  });
});
