import type { ReactNode } from 'react';
import { BodyIcon } from '../../components/facts/BodyIcon';
import { RowCard } from '../../components/ui/Card';
import { IconDisc, ListRow } from '../../components/ui/ListRow';
import { dotted } from '../../domain/basics/text/phrases';
import { valuesOf } from '../../domain/topics/vehicle/knownFacts';
import { useFacts, useReport } from '../../hooks/useInspection';
import { useLookups } from '../../hooks/useLookups';
import { t } from '../../i18n';
import { describeFacts } from '../../i18n/describeFacts';
import { describeVin } from '../../i18n/describeVin';

export function FactsCard({ onPress }: { onPress: () => void }): ReactNode {
  const facts = useFacts();
  const count = useReport(({ leftOut }) => leftOut.length);
  const { verified, check } = useReport(({ vehicle }) => describeVin(vehicle));
  const pending = Object.values(useLookups().fields).some(({ origin }) => origin === 'pending');
  if (facts.length === 0) return null;
  const { body } = valuesOf(facts);
  return (
    <RowCard>
      <ListRow
        title={t('facts.title')}
        summary={describeFacts(facts)}
        detail={dotted(
          !verified && t('facts.vinCheck', { check }),
          pending && t('facts.lookupPending'),
          facts.every(({ origin }) => origin === 'lookup') && t('facts.origins.lookup'),
          count > 0 && t('facts.leftOut', { count }),
        )}
        leading={
          <IconDisc
            icon={body ? (ink) => <BodyIcon body={body} color={ink} width={38} /> : 'motorbike'}
          />
        }
        onPress={onPress}
      />
    </RowCard>
  );
}
