import { type DraftItem, isDraftItem, type ReportSection } from '../../domain/report/report';
import { useReadReport, useReport } from '../../hooks/useInspection';

/** What no answer changes. */
export type SectionHead = Pick<ReportSection, 'id' | 'title' | 'role' | 'weight'>;

/** Undefined once the section has left the list. */
export function useSection<Selected>(
  sectionId: string,
  select: (section: ReportSection) => Selected,
): Selected | undefined {
  return (
    useReport(({ sections }) => {
      const section = sections.find(({ id }) => id === sectionId);
      return section && select(section);
    }) ?? undefined
  );
}

/** Reads a draft section's items at the moment of a press. */
export function useReadItems(sectionId: string): () => DraftItem[] {
  const readReport = useReadReport();
  return () => {
    const section = readReport()?.sections.find(({ id }) => id === sectionId);
    return section?.items.filter(isDraftItem) ?? [];
  };
}
