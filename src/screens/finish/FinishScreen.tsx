import { type ReactNode, useEffect } from 'react';
import { BottomBar } from '../../components/frame/BottomBar';
import { Screen } from '../../components/frame/Screen';
import { ScrollBody } from '../../components/frame/ScrollBody';
import { DamageNotices } from '../../components/inspections/DamageNotices';
import { Button } from '../../components/ui/Button';
import { useReport, useSignedAt } from '../../hooks/useInspection';
import type { ScreenProps } from '../../hooks/useStack';
import { t } from '../../i18n';
import { Breakdown } from './Breakdown';
import { RecommendationCard } from './RecommendationCard';
import { SignatureCard, SignedCard } from './SignatureCard';
import { SignBar } from './SignBar';
import { StillOpen } from './StillOpen';

export function FinishScreen({ navigation, route }: ScreenProps<'Finish'>): ReactNode {
  const report = useReport((whole) => whole);
  const signedAt = useSignedAt();
  // A signature that starts at the left edge must not become the iOS back swipe.
  useEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);
  const exportsBar = (
    <BottomBar>
      <Button
        grow={1}
        icon="export-variant"
        label={t('overview.exports')}
        onPress={() => navigation.navigate('Exports', route.params)}
      />
    </BottomBar>
  );
  return (
    <Screen
      title={t(signedAt ? 'overview.signoff' : 'finish.title')}
      subtitle={report.vehicle.title}
      footer={<SignBar onceSigned={exportsBar} />}
    >
      <ScrollBody>
        <DamageNotices />
        <Breakdown report={report} />
        {!signedAt && <StillOpen report={report} />}
        <RecommendationCard {...report.signoff} />
        {signedAt ? (
          <SignedCard report={report} signedAt={signedAt} />
        ) : (
          <SignatureCard report={report} />
        )}
      </ScrollBody>
    </Screen>
  );
}
