import type { ReactNode } from 'react';
import { isQuickNoteOn, namesDefect, tapQuickNote } from '../../domain/inspection/findingEdits';
import type { Evidence } from '../../domain/report/finding';
import { useEdit, useUndoableEdit } from '../../hooks/useEdit';
import { useOpenInspection } from '../../hooks/useInspection';
import { t } from '../../i18n';
import { Chips } from '../ui/Chips';

interface Props {
  evidence: Evidence;
  phrases: string[];
}

export function QuickNotes({ evidence, phrases }: Props): ReactNode {
  const edit = useEdit();
  const editWithUndo = useUndoableEdit();
  const isOn = (phrase: string): boolean => isQuickNoteOn(evidence, phrase);
  const toggle = (phrase: string): boolean =>
    namesDefect(evidence, phrase) && isOn(phrase)
      ? editWithUndo(t('findings.defectRemoved', { phrase }), tapQuickNote(evidence, phrase))
      : edit(tapQuickNote(evidence, phrase));
  if (useOpenInspection().locked || phrases.length === 0) return null;
  return <Chips label={t('findings.quickNotes')} phrases={phrases} isOn={isOn} onToggle={toggle} />;
}
