import type { ReactNode } from 'react';
import { LeftOutItems } from '../../components/facts/LeftOutItems';
import { Screen } from '../../components/frame/Screen';
import { ScrollBody } from '../../components/frame/ScrollBody';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { useReport } from '../../hooks/useInspection';
import { useStack } from '../../hooks/useStack';
import { t } from '../../i18n';

/** Takes the place of an open section whose last item has left, as when a lookup answers late. */
export function LeftOutSection({ sectionId }: { sectionId: string }): ReactNode {
  const navigation = useStack();
  const title = useReport(
    ({ leftOut, vehicle }) =>
      leftOut.find((item) => item.sectionId === sectionId)?.sectionTitle ?? vehicle.title,
  );
  return (
    <Screen title={title}>
      <ScrollBody>
        <EmptyState
          icon="playlist-remove"
          title={t('facts.emptySection')}
          detail={t('facts.emptySectionDetail')}
        >
          <Button label={t('facts.leaveSection')} onPress={() => navigation.goBack()} />
        </EmptyState>
        <LeftOutItems sectionId={sectionId} />
      </ScrollBody>
    </Screen>
  );
}
