import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from '../../components/ui/Badge';
import { Divider } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import type { ReportBrake } from '../../domain/report/report';
import { useLockedNotice } from '../../hooks/useEdit';
import { t } from '../../i18n';
import { padText, rotorLabel, rotorText } from './brakeWords';

export function SignedBrake({ brake }: { brake: ReportBrake }): ReactNode {
  const showLocked = useLockedNotice();
  return (
    <View>
      <ListRow
        title={t(`brakes.${brake.type}.pad`)}
        trailing={<Badge label={padText(brake)} tone={brake.padLow ? 'fail' : 'neutral'} />}
        endIcon={null}
        onPress={showLocked}
      />
      <Divider />
      <ListRow
        title={rotorLabel(brake)}
        trailing={<Badge label={rotorText(brake)} />}
        endIcon={null}
        onPress={showLocked}
      />
    </View>
  );
}
