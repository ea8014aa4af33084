import type { ReactNode } from 'react';
import { RowCard } from '../../components/ui/Card';
import { Heading } from '../../components/ui/Heading';
import { IconDisc, ListRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { Text } from '../../components/ui/Text';
import { t } from '../../i18n';
import type { FoundDevice } from '../../obd/findAdapters';
import { StatusRow } from './StatusRow';

interface Props {
  devices: FoundDevice[];
  searching: boolean;
  hasReading: boolean;
  onChoose: (device: FoundDevice) => void;
}

export function AdapterChooser({ devices, searching, hasReading, onChoose }: Props): ReactNode {
  const rows = (likely: boolean): ReactNode[] =>
    devices
      .filter((device) => device.likely === likely)
      .map((device) => (
        <ListRow
          key={device.id}
          title={device.name}
          leading={<IconDisc icon="bluetooth" tone={likely ? 'primary' : 'neutral'} />}
          onPress={() => onChoose(device)}
        />
      ));
  const [adapters, others] = [rows(true), rows(false)];
  return (
    <>
      <Notice
        icon="car-key"
        title={t('codes.choose.tipTitle')}
        detail={t('codes.choose.tipDetail')}
      />
      <Heading title={t('codes.choose.adapters')} />
      <RowCard role="group" aria-label={t('codes.choose.adapters')}>
        {adapters}
        {/* It holds the first adapter's place, so that no row moves under the thumb. */}
        {adapters.length === 0 && (
          <StatusRow
            tall
            busy={searching}
            icon="magnify"
            color="muted"
            label={t(searching ? 'codes.choose.searching' : 'codes.choose.noneLikely')}
          />
        )}
      </RowCard>
      {hasReading && (
        <Text variant="meta" color="muted" centered>
          {t('codes.choose.replaces')}
        </Text>
      )}
      {others.length > 0 && (
        <>
          <Heading title={t('codes.choose.others')} />
          <RowCard>{others}</RowCard>
        </>
      )}
    </>
  );
}
