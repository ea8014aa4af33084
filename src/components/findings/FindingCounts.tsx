import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useReport } from '../../hooks/useInspection';
import { t } from '../../i18n';
import { layout } from '../../theme/layout';
import { Badge } from '../ui/Badge';
import { OUTCOME_LOOKS, safetyBadge } from './looks';

export function FindingCounts(): ReactNode {
  const { safety, count } = useReport(({ safetyCount, findings }) => ({
    safety: safetyCount,
    count: findings.length - safetyCount,
  }));
  return (
    <View style={layout.badges}>
      <Badge {...safetyBadge(safety)} />
      {count > 0 && (
        <Badge
          {...OUTCOME_LOOKS.advisory}
          label={t(safety > 0 ? 'findings.otherCount' : 'findings.count', { count })}
        />
      )}
    </View>
  );
}
