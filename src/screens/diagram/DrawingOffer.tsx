import type { ReactNode } from 'react';
import { SwitchOffer } from '../../components/facts/SwitchOffer';
import type { DrawingId } from '../../domain/drawings/drawings';
import { followFacts, isHeldBack } from '../../domain/inspection/factEdits';
import { redrawnBy } from '../../domain/inspection/pinEdits';
import { useUndoableEdit } from '../../hooks/useEdit';
import { useInspection } from '../../hooks/useInspection';
import { t } from '../../i18n';
import { describeRedrawn } from '../../i18n/describeFacts';

/** Shown where a late lookup or an upgrade has left work on another vehicle's drawing. */
export function DrawingOffer({ drawing }: { drawing: DrawingId }): ReactNode {
  const editWithUndo = useUndoableEdit();
  const draft = useInspection(
    (inspection) => inspection.status === 'draft' && isHeldBack(inspection, drawing) && inspection,
  );
  if (!draft) return null;
  const redraw = (): void => {
    const detail = describeRedrawn(redrawnBy(followFacts, draft));
    editWithUndo({ title: t('diagram.offer.done'), detail }, followFacts);
  };
  return (
    <SwitchOffer
      title={t('diagram.offer.title')}
      detail={t('diagram.offer.detail')}
      label={t('diagram.offer.action')}
      onPress={redraw}
    />
  );
}
