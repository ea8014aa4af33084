import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Badge } from '../../components/ui/Badge';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { Touch } from '../../components/ui/Touch';
import { CAMPAIGN_TEXTS, type ReportCampaign } from '../../domain/topics/recalls/reportRecalls';
import { layout } from '../../theme/layout';

interface Props {
  campaign: ReportCampaign;
  startsOpen?: boolean;
}

export function CampaignCard({ campaign, startsOpen = false }: Props): ReactNode {
  const [open, setOpen] = useState(startsOpen);
  return (
    <Card role="group" aria-label={campaign.campaign}>
      <Touch aria-expanded={open} style={layout.stack} onPress={() => setOpen(!open)}>
        {campaign.warnings.length > 0 && (
          <View style={layout.badges}>
            {campaign.warnings.map((warning) => (
              <Badge key={warning} solid tone="safety" icon="alert-octagon" label={warning} />
            ))}
          </View>
        )}
        <View style={layout.row}>
          <View style={layout.fill}>
            <Text variant="title">{campaign.campaign}</Text>
            <Text variant="meta" color="muted">
              {campaign.caption}
            </Text>
          </View>
          <Icon name={open ? 'chevron-up' : 'chevron-down'} color="muted" />
        </View>
        {!open && <Text variant="meta">{campaign.component}</Text>}
      </Touch>
      {open &&
        CAMPAIGN_TEXTS.map(([part, label]) => (
          <View key={part}>
            <Text variant="metaStrong" color="muted">
              {label}
            </Text>
            <Text selectable variant={part === 'component' ? 'bodyStrong' : 'body'}>
              {campaign[part] || '–'}
            </Text>
          </View>
        ))}
    </Card>
  );
}
