import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import type { DrawingId } from '../../domain/drawings/drawings';
import { followFacts, isHeldBack } from '../../domain/inspection/factEdits';
import { redrawnBy } from '../../domain/inspection/pinEdits';
import { useUndoableEdit } from '../../hooks/useEdit';
import { useInspection } from '../../hooks/useInspection';
import { t } from '../../i18n';
import { describeRedrawn } from '../../i18n/describeFacts';
import { SPACE } from '../../theme/layout';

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
    <Notice
      icon="swap-horizontal"
      tone="advisory"
      title={t('diagram.offer.title')}
      detail={t('diagram.offer.detail')}
    >
      <Button compact label={t('diagram.offer.action')} style={styles.action} onPress={redraw} />
    </Notice>
  );
}

const styles = StyleSheet.create({ action: { marginTop: SPACE.gap } });
