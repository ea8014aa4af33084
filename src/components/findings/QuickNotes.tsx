import type { ReactNode } from 'react';
import { hasQuickNote, toggleQuickNote } from '../../domain/basics/remarks';
import { rewriteNote } from '../../domain/inspection/findingEdits';
import type { Evidence } from '../../domain/report/finding';
import { useEdit } from '../../hooks/useEdit';
import { useOpenInspection } from '../../hooks/useInspection';
import { t } from '../../i18n';
import { Chips } from '../ui/Chips';

interface Props {
  evidence: Evidence;
  phrases: string[];
}

export function QuickNotes({ evidence, phrases }: Props): ReactNode {
  const edit = useEdit();
  if (useOpenInspection().locked) return null;
  return (
    <Chips
      label={t('findings.quickNotes')}
      phrases={phrases}
      isOn={(phrase) => hasQuickNote(evidence.note, phrase)}
      onToggle={(phrase) => edit(rewriteNote(evidence, (note) => toggleQuickNote(note, phrase)))}
    />
  );
}
