import type { ReactNode } from 'react';
import { usePad } from '../../components/figures/padController';
import { HeaderTabs } from '../../components/frame/HeaderTabs';
import { type TreadUnit, treadUnitSchema } from '../../domain/basics/tread';
import { patchEntry } from '../../domain/inspection/edits';
import { useEdit } from '../../hooks/useEdit';
import { t } from '../../i18n';

/** Sets the unit of the next reading. Digits already on the pad are saved in the old one. */
export function UnitToggle({ unit }: { unit: TreadUnit }): ReactNode {
  const pad = usePad();
  const edit = useEdit();
  return (
    <HeaderTabs
      snug
      tabs={treadUnitSchema.options.map((value) => ({ value, label: t(`tires.unit.${value}`) }))}
      chosen={unit}
      onChoose={(treadUnit) => pad.saveAndStay(() => edit(patchEntry('details', { treadUnit })))}
    />
  );
}
