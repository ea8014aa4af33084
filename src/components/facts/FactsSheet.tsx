import type { ReactNode } from 'react';
import { patchEntry } from '../../domain/inspection/edits';
import { offeredFactsOf } from '../../domain/inspection/vehicleFacts';
import { isAssumed, type KnownFact } from '../../domain/topics/vehicle/knownFacts';
import { useEdit } from '../../hooks/useEdit';
import { useFacts, useOpenInspection } from '../../hooks/useInspection';
import { useStack } from '../../hooks/useStack';
import { t } from '../../i18n';
import { Sheet } from '../frame/Sheet';
import { ListRow } from '../ui/ListRow';
import { FactQuestion } from './FactQuestion';
import { LeftOutItems } from './LeftOutItems';
import { TemplateOffer } from './TemplateOffer';

function advice(facts: KnownFact[]): string {
  const prefilled = !facts.some(isAssumed) && facts.some(({ origin }) => origin === 'lookup');
  return t(prefilled ? 'facts.prefilled' : 'facts.purpose');
}

export function FactsSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { inspectionId, locked } = useOpenInspection();
  const edit = useEdit();
  const navigation = useStack();
  const asked = useFacts();
  const offered = useFacts(offeredFactsOf);
  const close = (): void => {
    if (!locked) edit(patchEntry('details', { factsSeen: true }));
    onClose();
  };
  return (
    <Sheet
      title={t('facts.title')}
      subtitle={locked ? t('finish.signedTitle') : advice(asked)}
      onClose={close}
    >
      {offered.map((known) => (
        <FactQuestion key={known.fact} known={known} />
      ))}
      <TemplateOffer />
      <LeftOutItems />
      <ListRow
        title={t('vehicle.details')}
        detail={t('facts.moreDetails')}
        onPress={() => {
          close();
          navigation.navigate('VehicleDetails', { inspectionId });
        }}
      />
    </Sheet>
  );
}
