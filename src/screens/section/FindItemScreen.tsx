import type { ReactNode } from 'react';
import { useBringBack } from '../../components/facts/LeftOutItems';
import { Screen } from '../../components/frame/Screen';
import { SubjectPicker } from '../../components/inspections/SubjectPicker';
import { useGoToSubject } from '../../hooks/useGoToSubject';
import { useOpenInspection } from '../../hooks/useInspection';
import { t } from '../../i18n';

export function FindItemScreen(): ReactNode {
  const goToSubject = useGoToSubject('popTo');
  const { locked } = useOpenInspection();
  const bringBack = useBringBack();
  return (
    <Screen title={t('section.find')}>
      <SubjectPicker
        onPick={({ subject }) => goToSubject(subject)}
        onBringBack={locked ? undefined : (item) => bringBack(item) && goToSubject(item.subject)}
      />
    </Screen>
  );
}
