import type { ReactNode } from 'react';
import { InspectionScreen } from '../../components/frame/InspectionScreen';
import type { ScreenFrame } from '../../components/frame/Screen';
import { keeper } from '../../domain/basics/remembered';
import type { Subject } from '../../domain/basics/subject';
import { type DraftItem, isDraftItem, type ReportSection } from '../../domain/report/report';
import { itemFigureFields } from './itemFigures';
import { makersFields } from './makersFigures';
import { useSection } from './useSection';

interface Props extends ScreenFrame {
  sectionId: string;
  onPadReaches: (subject: Subject) => void;
}

const keepMeasure = keeper();

/** Each as it was when last graded, since the pad shows nothing else of it. */
function measuresOf({ items }: ReportSection): DraftItem[] {
  return items
    .filter(({ kind }) => kind === 'measure')
    .filter(isDraftItem)
    .map((item) => keepMeasure(item.definition, [item.answer, item.others], () => item));
}

/** Gives the pad the section's figures. It follows them by itself, so the list is not redrawn. */
export function SectionFrame({ sectionId, onPadReaches, ...frame }: Props): ReactNode {
  const measures = useSection(sectionId, measuresOf) ?? [];
  return (
    <InspectionScreen
      figures={measures.flatMap((item) => [...itemFigureFields(item), ...makersFields(item)])}
      onFigureFocus={(fieldId) => {
        const item = measures.find(({ subject }) => fieldId.startsWith(`${subject}/`));
        if (item) onPadReaches(item.subject);
      }}
      {...frame}
    />
  );
}
