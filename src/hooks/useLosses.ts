import { kindOf } from '../domain/basics/subject';
import { uncheckedLosses } from '../domain/inspection/losses';
import { reportOf } from '../domain/record/inspection';
import { findSubject } from '../domain/report/subjects';
import { describeLoss } from '../i18n/describeLoss';
import { useGoToSubject } from './useGoToSubject';
import { useInspection, useOpenInspection } from './useInspection';
import { useSettings } from './useSettings';
import { useStack } from './useStack';

export interface ShownLoss {
  row: string;
  title: string;
  detail: string;
  /** Opens the place where it is recorded again, if it has one. */
  open?: () => void;
}

const SCREEN_OF_ROW: Partial<
  Record<string, 'Vin' | 'VehicleDetails' | 'Recalls' | 'Finish' | 'Diagram'>
> = {
  identity: 'Vin',
  details: 'VehicleDetails',
  decode: 'VehicleDetails',
  recalls: 'Recalls',
  signoff: 'Finish',
  pin: 'Diagram',
};

/** What was set aside in the open draft, until the inspector has checked it. */
export function useLosses(): ShownLoss[] {
  const navigation = useStack();
  const goToSubject = useGoToSubject();
  const { inspectionId } = useOpenInspection();
  const settings = useSettings();
  const losses = useInspection((inspection) =>
    (inspection.status === 'draft' ? uncheckedLosses(inspection) : []).map((loss) => {
      const report = reportOf(inspection, settings);
      const subject = loss.subject && findSubject(report, loss.subject)?.subject;
      return { row: loss.row, subject, ...describeLoss(loss, report) };
    }),
  );
  return losses.map(({ subject, ...loss }) => {
    const screen = SCREEN_OF_ROW[kindOf(loss.row)];
    const openScreen = screen && (() => navigation.navigate(screen, { inspectionId }));
    return { ...loss, open: subject ? () => goToSubject(subject) : openScreen };
  });
}
