import type { ReactNode } from 'react';
import { patchEntry } from '../../domain/inspection/edits';
import { isAssumed, type KnownFact } from '../../domain/topics/vehicle/knownFacts';
import { useEdit } from '../../hooks/useEdit';
import { useFacts, useOpenInspection } from '../../hooks/useInspection';
import { t } from '../../i18n';
import { Sheet } from '../frame/Sheet';
import { FactQuestion } from './FactQuestion';
import { LeftOutItems } from './LeftOutItems';
import { TemplateOffer } from './TemplateOffer';

function advice(facts: KnownFact[]): string {
  const prefilled = !facts.some(isAssumed) && facts.some(({ origin }) => origin === 'lookup');
  return t(prefilled ? 'facts.prefilled' : 'facts.purpose');
}

export function FactsSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { locked } = useOpenInspection();
  const edit = useEdit();
  const facts = useFacts();
  const close = (): void => {
    if (!locked) edit(patchEntry('details', { factsSeen: true }));
    onClose();
  };
  return (
    <Sheet
      title={t('facts.title')}
      subtitle={locked ? t('finish.signedTitle') : advice(facts)}
      onClose={close}
    >
      {facts.map((known) => (
        <FactQuestion key={known.fact} known={known} />
      ))}
      <TemplateOffer />
      <LeftOutItems />
    </Sheet>
  );
}
