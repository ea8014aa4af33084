import { type ReactNode, useEffect } from 'react';
import { FactsSheet } from '../../components/facts/FactsSheet';
import { ScorePill } from '../../components/findings/ScorePill';
import { BottomBar } from '../../components/frame/BottomBar';
import { Screen } from '../../components/frame/Screen';
import { ScrollBody } from '../../components/frame/ScrollBody';
import { CorrectionNotice } from '../../components/inspections/CorrectionNotice';
import { DamageNotices } from '../../components/inspections/DamageNotices';
import { Button } from '../../components/ui/Button';
import { useReport, useSignedAt } from '../../hooks/useInspection';
import type { ScreenProps } from '../../hooks/useStack';
import { t } from '../../i18n';
import { Breakdown } from './Breakdown';
import { FindingsReview } from './FindingsReview';
import { RecommendationCard } from './RecommendationCard';
import { SignatureCard, SignedCard } from './SignatureCard';
import { SignBar } from './SignBar';
import { SigningChecks } from './SigningChecks';

/** Each part selects its own share of the Report, so typing the reason redraws no list. */
export function FinishScreen({ navigation, route }: ScreenProps<'Finish'>): ReactNode {
  const { inspectionId, factsUp } = route.params;
  const vehicle = useReport((report) => report.vehicle.title);
  const signedAt = useSignedAt();
  // A signature that starts at the left edge must not become the iOS back swipe.
  useEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);
  const exportsBar = (
    <BottomBar>
      <Button
        grow={1}
        icon="export-variant"
        label={t('overview.exports')}
        onPress={() => navigation.navigate('Exports', { inspectionId })}
      />
    </BottomBar>
  );
  return (
    <Screen
      title={t(signedAt ? 'overview.signoff' : 'finish.title')}
      subtitle={vehicle}
      action={<ScorePill />}
      sheet={factsUp && <FactsSheet onClose={() => navigation.setParams({ factsUp: false })} />}
      footer={<SignBar onceSigned={exportsBar} />}
    >
      <ScrollBody>
        <DamageNotices />
        <CorrectionNotice />
        <SigningChecks />
        <FindingsReview />
        <RecommendationCard />
        {signedAt ? <SignedCard signedAt={signedAt} /> : <SignatureCard />}
        <Breakdown />
      </ScrollBody>
    </Screen>
  );
}
