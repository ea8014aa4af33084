import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Finding } from '../../domain/report/finding';
import { layout } from '../../theme/layout';
import { Badge } from '../ui/Badge';
import { Text } from '../ui/Text';
import { findingBadge, findingCost } from './looks';

/** A finding's severity, points and estimate in one line. */
export function FindingGrade({ finding }: { finding: Finding }): ReactNode {
  return (
    <View style={layout.badges}>
      <Badge {...findingBadge(finding)} />
      <Text variant="metaStrong">{findingCost(finding)}</Text>
    </View>
  );
}
