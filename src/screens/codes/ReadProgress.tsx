import type { ReactNode } from 'react';
import { useLiveRegion } from '../../components/frame/useLiveRegion';
import { Card } from '../../components/ui/Card';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Text } from '../../components/ui/Text';
import { t } from '../../i18n';
import { READ_STEPS, type ReadStep } from '../../obd/readVehicle';
import { AdapterCard } from './AdapterCard';
import { StatusRow } from './StatusRow';

export function ReadProgress({
  adapterName,
  step,
}: {
  adapterName: string;
  step: ReadStep;
}): ReactNode {
  const done = READ_STEPS.indexOf(step);
  const total = READ_STEPS.length;
  const position = t('codes.stepOf', { step: done + 1, total });
  const live = useLiveRegion(position);
  return (
    <>
      <AdapterCard name={adapterName} badge={{ tone: 'primary', label: t('codes.reading') }} />
      <Card>
        <Text variant="metaStrong" color="muted" {...live}>
          {position}
        </Text>
        <ProgressBar done={done} total={total} />
        {READ_STEPS.map((name, at) => (
          <StatusRow
            key={name}
            label={t(`codes.steps.${name}`)}
            busy={at === done}
            icon={at < done ? 'check-circle' : 'circle-outline'}
            color={at < done ? 'primary' : 'outline'}
          />
        ))}
      </Card>
      <Text variant="meta" color="muted" centered>
        {t('codes.patience')}
      </Text>
    </>
  );
}
