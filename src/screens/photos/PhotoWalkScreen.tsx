import { type ReactNode, useEffect, useState } from 'react';
import { BottomBar } from '../../components/frame/BottomBar';
import { DoneButton } from '../../components/frame/DoneButton';
import { Screen } from '../../components/frame/Screen';
import { EmptyState } from '../../components/ui/EmptyState';
import type { Subject } from '../../domain/basics/subject';
import { dotted } from '../../domain/basics/text/phrases';
import { patchEntry } from '../../domain/inspection/edits';
import {
  findingStops,
  hasPhoto,
  stopsAhead,
  unphotographedFindings,
  viewStops,
} from '../../domain/report/photoWalk';
import { useEdit } from '../../hooks/useEdit';
import { useOpenInspection, useReport } from '../../hooks/useInspection';
import type { ScreenProps } from '../../hooks/useStack';
import { t } from '../../i18n';
import { WalkCamera } from './WalkCamera';
import { WalkReview } from './WalkReview';

/** The camera stands at the first stop with no photo. Once none is left, the photos are listed. */
export function PhotoWalkScreen({ navigation, route }: ScreenProps<'PhotoWalk'>): ReactNode {
  const { through, focus } = route.params;
  const ofViews = through === 'views';
  const { locked } = useOpenInspection();
  const edit = useEdit();
  // Fixed on arrival, so that a finding keeps its place once it has its photo.
  const [findings] = useState(useReport(unphotographedFindings));
  const stops = useReport((report) =>
    ofViews ? viewStops(report) : findingStops(report, findings),
  );
  const views = useReport((report) => report.views);
  const [skipped, setSkipped] = useState<Subject[]>([]);
  const [stop, next] = locked || focus ? [] : stopsAhead(stops, skipped);

  const done = stops.filter(hasPhoto).length;
  const [doneOnArrival] = useState(done);
  // Leaving after a shot is an interruption. Leaving without one, or after Skip, is a choice.
  const declined = ofViews && (skipped.length > 0 || (!!stop && done === doneOnArrival));
  useEffect(() => {
    if (!declined) return;
    return navigation.addListener('beforeRemove', () =>
      edit(patchEntry('details', { photosSkipped: true })),
    );
  }, [declined, edit, navigation]);

  if (stop) {
    return (
      <WalkCamera
        stops={stops}
        stop={stop}
        next={next}
        onSkip={() => setSkipped([...skipped, stop.subject])}
      />
    );
  }
  const total = stops.length;
  return (
    <Screen
      title={t(`photos.walk.${through}`)}
      subtitle={dotted(
        total > 0 && t('photos.walk.taken', { done, total }),
        ofViews && t('photos.walk.firstIsCover'),
      )}
      footer={
        <BottomBar>
          <DoneButton grow={1} />
        </BottomBar>
      }
    >
      {total > 0 ? (
        <WalkReview subjects={ofViews ? views : stops} focus={focus} />
      ) : (
        <EmptyState
          icon="camera-outline"
          title={t('photos.walk.noFindings')}
          detail={t('photos.walk.noFindingsDetail')}
        />
      )}
    </Screen>
  );
}
