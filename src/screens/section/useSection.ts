import {
  type DraftItem,
  isDraftItem,
  type Report,
  type ReportSection,
} from '../../domain/report/report';
import { useReadReport, useReportPart } from '../../hooks/useInspection';

/** What no answer changes. */
export type SectionHead = Pick<ReportSection, 'id' | 'title' | 'role' | 'weight'>;

export function sectionOf({ sections }: Report, sectionId: string): ReportSection | undefined {
  return sections.find(({ id }) => id === sectionId);
}

/** Null once the section has left the list. */
export function useSection<Selected>(
  sectionId: string,
  select: (section: ReportSection) => Selected,
): Selected | null {
  return useReportPart((report) => sectionOf(report, sectionId), select);
}

/** Reads a draft section's items at the moment of a press. */
export function useReadItems(sectionId: string): () => DraftItem[] {
  const readReport = useReadReport();
  return () => {
    const report = readReport();
    const section = report && sectionOf(report, sectionId);
    return section?.items.filter(isDraftItem) ?? [];
  };
}
