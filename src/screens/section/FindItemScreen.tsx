import type { ReactNode } from 'react';
import { Screen } from '../../components/frame/Screen';
import { SubjectPicker } from '../../components/inspections/SubjectPicker';
import { useGoToSubject } from '../../hooks/useGoToSubject';
import { t } from '../../i18n';

export function FindItemScreen(): ReactNode {
  const goToSubject = useGoToSubject('popTo');
  return (
    <Screen title={t('section.find')}>
      <SubjectPicker onPick={({ subject }) => goToSubject(subject)} />
    </Screen>
  );
}
