import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { BottomBar } from '../../components/frame/BottomBar';
import { DoneButton } from '../../components/frame/DoneButton';
import { Screen } from '../../components/frame/Screen';
import { ScrollBody } from '../../components/frame/ScrollBody';
import { FetchAgainButton } from '../../components/lookups/FetchAgainButton';
import { LookupNotice } from '../../components/lookups/LookupNotice';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Heading } from '../../components/ui/Heading';
import { Notice } from '../../components/ui/Notice';
import { Text } from '../../components/ui/Text';
import { AFTER_SIGNING } from '../../domain/report/reportAddendum';
import { SIMILAR_HEADING } from '../../domain/topics/recalls/reportRecalls';
import { useOpenInspection, useReport } from '../../hooks/useInspection';
import { useLookups } from '../../hooks/useLookups';
import { useStack } from '../../hooks/useStack';
import { t } from '../../i18n';
import { SPACE } from '../../theme/layout';
import { CampaignCard } from './CampaignCard';
import { ModelName } from './ModelName';

const EMPTY_ICONS = {
  pending: 'cloud-clock-outline',
  failed: 'cloud-alert',
  unmatched: 'help-circle-outline',
  noneFound: 'text-search',
  notLookedUp: 'bullhorn-outline',
} as const;

export function RecallsScreen(): ReactNode {
  const navigation = useStack();
  const { inspectionId, locked } = useOpenInspection();
  const title = useReport(({ vehicle }) => vehicle.title);
  const { recalls, afterSigning, searchGaps } = useLookups();
  const { outcome, headline, campaigns, similar } = recalls;
  const [lead = '', second, ...rest] = recalls.statements;
  const unmatched = outcome === 'unmatched';

  const notices = (
    <>
      <LookupNotice state={recalls.state} />
      {afterSigning.recalls && (
        <Notice
          tone="neutral"
          icon="file-plus-outline"
          title={t('recalls.addendum')}
          detail={AFTER_SIGNING}
        />
      )}
    </>
  );

  return (
    <Screen
      title={t('recalls.title')}
      subtitle={title}
      footer={
        <BottomBar>
          <FetchAgainButton grow={1} state={recalls.state} />
          <DoneButton grow={3} />
        </BottomBar>
      }
    >
      {outcome === 'found' || similar.length > 0 ? (
        <ScrollBody>
          {notices}
          <Notice
            icon={unmatched ? EMPTY_ICONS.unmatched : 'bank-outline'}
            tone={unmatched ? 'advisory' : 'primary'}
            title={headline}
            detail={lead}
          >
            <Text variant="metaStrong">{second}</Text>
          </Notice>
          <ModelName recalls={recalls} />
          <Text variant="meta" color="muted" style={styles.caveats}>
            {rest.join(' ')}
          </Text>
          {campaigns.map((campaign, index) => (
            <CampaignCard key={campaign.campaign} campaign={campaign} startsOpen={index === 0} />
          ))}
          {similar.length > 0 && <Heading title={SIMILAR_HEADING} />}
          {similar.map((campaign) => (
            <CampaignCard key={campaign.campaign} campaign={campaign} />
          ))}
        </ScrollBody>
      ) : (
        <EmptyState icon={EMPTY_ICONS[outcome]} title={headline} detail={lead}>
          <ModelName recalls={recalls} />
          <Text variant="meta" color="muted" centered>
            {[second, ...rest].join(' ')}
          </Text>
          {notices}
          {!locked && outcome === 'notLookedUp' && searchGaps.length > 0 && (
            <Notice
              icon="pencil"
              title={t('recalls.needs', { fields: searchGaps.join(', ') })}
              detail={t('recalls.needsDetail')}
            />
          )}
          {!locked && (outcome === 'notLookedUp' || outcome === 'noneFound' || unmatched) && (
            <Button
              look="tint"
              icon="card-text-outline"
              label={t('vehicle.details')}
              onPress={() => navigation.navigate('VehicleDetails', { inspectionId })}
            />
          )}
        </EmptyState>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ caveats: { paddingHorizontal: SPACE.tight } });
