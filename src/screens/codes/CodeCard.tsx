import type { ReactNode } from 'react';
import { View } from 'react-native';
import { EvidenceStrip } from '../../components/findings/EvidenceStrip';
import { CameraButton } from '../../components/photos/CameraButton';
import { Badge, type BadgeProps } from '../../components/ui/Badge';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { IconButton } from '../../components/ui/IconButton';
import { Text } from '../../components/ui/Text';
import { type Evidence, hasWork } from '../../domain/report/finding';
import { useOpenInspection } from '../../hooks/useInspection';
import { useStack } from '../../hooks/useStack';
import { t } from '../../i18n';
import { layout } from '../../theme/layout';
import { ResultCard } from './ResultCard';

interface Props {
  code: string;
  meaning: string;
  origin: string;
  badge: BadgeProps;
  /** A format-1 record's codes have none. */
  evidence: Evidence | undefined;
  onRemove?: () => void;
}

export function CodeCard({ code, meaning, origin, badge, evidence, onRemove }: Props): ReactNode {
  const navigation = useStack();
  const { locked } = useOpenInspection();
  const openSheet = (): void => navigation.setParams({ sheet: evidence?.subject });
  // The card already says what the finding's detail would.
  const finding = evidence?.finding ? { ...evidence.finding, detail: '' } : null;
  const Frame = evidence && hasWork(evidence) ? Card : ResultCard;
  return (
    <Frame role="group" aria-label={`${code} ${badge.label}`}>
      <View style={layout.spread}>
        <Text variant="title" tabular>
          {code}
        </Text>
        <Badge {...badge} />
      </View>
      <View style={layout.row}>
        <View style={layout.fill}>
          <Text>{meaning}</Text>
          <Text variant="meta" color="muted">
            {origin}
          </Text>
        </View>
        {onRemove && !locked && (
          <IconButton
            icon="trash-can-outline"
            color="muted"
            label={t('codes.remove', { code })}
            onPress={onRemove}
          />
        )}
      </View>
      {evidence && <EvidenceStrip evidence={{ ...evidence, finding }} onPress={openSheet} />}
      {evidence && !hasWork(evidence) && !locked && (
        <View style={layout.row}>
          <Button
            compact
            look="tint"
            grow={1}
            icon="note-edit-outline"
            label={t('codes.rate')}
            onPress={openSheet}
          />
          <CameraButton evidence={evidence} />
        </View>
      )}
    </Frame>
  );
}
