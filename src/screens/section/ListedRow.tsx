import { memo, type ReactNode, useCallback } from 'react';
import type { View } from 'react-native';
import type { Subject } from '../../domain/basics/subject';
import { isDraftItem, type ReportItem } from '../../domain/report/report';
import { useReportPart } from '../../hooks/useInspection';
import { ItemRow } from './ItemRow';
import type { RowPlace } from './RowFrame';
import { SignedItemRow } from './SignedItemRow';
import { sectionOf } from './useSection';

interface Props extends Omit<RowPlace, 'viewRef'> {
  sectionId: string;
  subject: Subject;
  /** Where each drawn row leaves its view. */
  views: Map<Subject, View | null>;
  onOpen: (subject: Subject) => void;
}

/** A new finding renumbers the later findings and photos, and a row shows neither number. */
function unnumbered(item: ReportItem): ReportItem {
  return {
    ...item,
    finding: item.finding && { ...item.finding, number: 0, photos: [] },
    photos: item.photos.map((photo) => ({ ...photo, number: 0 })),
  };
}

/** Each row reads its own item, so an answer never redraws the list. */
export const ListedRow = memo(function ListedRow({
  sectionId,
  subject,
  views,
  onOpen,
  ...place
}: Props): ReactNode {
  const viewRef = useCallback(
    (view: View | null) => void views.set(subject, view),
    [views, subject],
  );
  const item = useReportPart(
    (report) => sectionOf(report, sectionId)?.items.find((one) => one.subject === subject),
    unnumbered,
  );
  if (!item) return null;
  return isDraftItem(item) ? (
    <ItemRow item={item} onOpen={onOpen} viewRef={viewRef} {...place} />
  ) : (
    <SignedItemRow item={item} viewRef={viewRef} {...place} />
  );
});
