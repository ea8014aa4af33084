import type { ReactNode } from 'react';
import type { Evidence } from '../../domain/findings/finding';
import type { Flag } from '../../domain/findings/flags';
import { chooseFlagSeverity } from '../../domain/inspection/severityChoices';
import { useEdit } from '../../hooks/useEdit';
import { Sheet } from '../frame/Sheet';
import { Notice } from '../ui/Notice';
import { estimateFields, FindingEditor } from './FindingEditor';
import { SEVERITY_LOOKS } from './looks';
import { SeverityPicker } from './SeverityPicker';

export function FlagNotices({ flags }: { flags: Flag[] }): ReactNode {
  return flags.map(({ code, title, detail, severity }) => (
    <Notice key={code} {...SEVERITY_LOOKS[severity]} title={title} detail={detail} />
  ));
}

interface Props {
  flagged: Evidence & { flags: Flag[] };
  quickNotes: string[];
  onClose: () => void;
}

/** The sheet of a tire, a brake corner or a paint panel. */
export function FlaggedSheet({ flagged, quickNotes, onClose }: Props): ReactNode {
  const edit = useEdit();
  return (
    <Sheet
      title={flagged.title}
      subtitle={flagged.sectionTitle}
      figures={estimateFields(flagged)}
      onClose={onClose}
    >
      <FlagNotices flags={flagged.flags} />
      {flagged.finding && (
        <SeverityPicker
          finding={flagged.finding}
          onChoose={(severity) => edit(chooseFlagSeverity(flagged, severity))}
        />
      )}
      <FindingEditor evidence={flagged} quickNotes={quickNotes} />
    </Sheet>
  );
}
