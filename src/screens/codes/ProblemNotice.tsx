import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { Text } from '../../components/ui/Text';
import { t } from '../../i18n';
import type { Problem } from '../../obd/problems';
import { useServices } from '../../providers/services';
import { SPACE } from '../../theme/layout';

export function ProblemNotice({
  problem,
  hasReading,
}: {
  problem: Problem;
  hasReading: boolean;
}): ReactNode {
  const { systemSettings } = useServices();
  return (
    <>
      <Notice
        tone="fail"
        icon="alert-circle"
        title={t(`codes.problems.${problem}.title`)}
        detail={t(`codes.problems.${problem}.detail`)}
      >
        <Text variant="meta" style={styles.next}>
          {t(hasReading ? 'codes.keptSoFar' : 'codes.orByHand')}
        </Text>
      </Notice>
      {problem === 'denied' && (
        <Button
          look="tint"
          icon="cog-outline"
          label={t('common.openSettings')}
          onPress={() => void systemSettings.open()}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ next: { paddingTop: SPACE.tight } });
