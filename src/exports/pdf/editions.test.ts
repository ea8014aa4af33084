import { readyToSign, reportWith, voltage } from '../../../test/drafts';
import { recordFigure } from '../../domain/items/answers';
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
  it('prints a drawn signature only once the record is locked', () => {
    expect(html`${pages(draft)}`.text).not.toContain(report.signoff.signature);
    const { text } = html`${pages(signed)}`;
    expect(text).toContain(report.signoff.signature);
    expect(text).toContain('11:00 AM (UTC-04:00)');
  });

  it('shows a finding’s figure beside its limit on the first page', () => {
    expect(pages(draft)[0]!.text).toContain('12.1 V (typical limit: Min 12.4 V)');
  });
});
