import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Template, TemplateItem } from '../../domain/templates/template';
import type { ItemPatch } from '../../domain/templates/templateEdits';
import type { Problem } from '../../domain/templates/typedFields';
import { SPACE } from '../../theme/layout';
import { ProblemLine } from './CheckedField';

export interface ItemFieldsProps {
  item: TemplateItem;
  onPatch: (patch: ItemPatch) => void;
}

export interface MeasureProps extends ItemFieldsProps {
  template: Template;
}

/** An item's fields side by side, with what is wrong with them underneath. */
export function FieldRow({
  problem,
  children,
}: {
  problem?: Problem;
  children: ReactNode;
}): ReactNode {
  return (
    <>
      <View style={styles.row}>{children}</View>
      <ProblemLine problem={problem} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: SPACE.tight },
});
