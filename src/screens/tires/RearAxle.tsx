import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePad } from '../../components/figures/padController';
import { ChoiceRow } from '../../components/ui/ChoiceRow';
import { Dialog } from '../../components/ui/Dialog';
import { Text } from '../../components/ui/Text';
import {
  hasDualRear,
  type InnerTireRecords,
  innerTireRecords,
  setDualRear,
} from '../../domain/inspection/dualRear';
import { useEdit, useUndoableEdit } from '../../hooks/useEdit';
import { useInspection } from '../../hooks/useInspection';
import { t } from '../../i18n';
import { layout, SPACE } from '../../theme/layout';

/** "3 readings, 1 photo" */
function recordsText(records: InnerTireRecords): string {
  return (['readings', 'notes', 'photos'] as const)
    .filter((kind) => records[kind] > 0)
    .map((kind) => t(`tires.rear.${kind}`, { count: records[kind] }))
    .join(', ');
}

/** Single or dual rear tires. */
export function RearAxle(): ReactNode {
  const dual = useInspection(
    (inspection) => inspection.status === 'draft' && hasDualRear(inspection),
  );
  const pad = usePad();
  const edit = useEdit();
  const editWithUndo = useUndoableEdit();
  const [atStake, setAtStake] = useState<InnerTireRecords | null>(null);
  // Counted inside the edit, since leaving the pad may just have saved a reading.
  const choose = (toDual: boolean): boolean =>
    edit((draft) => {
      const records = toDual ? null : innerTireRecords(draft);
      setAtStake(records);
      return records ? [] : setDualRear(toDual)(draft);
    });
  const remove = (): void => {
    setAtStake(null);
    editWithUndo(t('tires.rear.removed'), setDualRear(false));
  };
  return (
    <View style={[layout.row, styles.row]}>
      <Text variant="bodyStrong" style={layout.fill}>
        {t('tires.rear.title')}
      </Text>
      <ChoiceRow
        label={t('tires.rear.title')}
        choices={[
          { value: 'single', label: t('tires.rear.single') },
          { value: 'dual', label: t('tires.rear.dual') },
        ]}
        chosen={dual ? 'dual' : 'single'}
        onChoose={(value) => pad.leave(() => choose(value === 'dual'))}
        style={styles.choices}
      />
      {atStake && (
        <Dialog
          title={t('tires.rear.removeTitle')}
          detail={t('tires.rear.removeDetail', { records: recordsText(atStake) })}
          dismissLabel={t('tires.rear.keep')}
          onDismiss={() => setAtStake(null)}
          action={{ label: t('tires.rear.remove'), tone: 'fail', onPress: remove }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: SPACE.gap }, choices: { flex: 1.4 } });
