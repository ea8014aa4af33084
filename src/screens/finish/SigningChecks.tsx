import type { ReactNode } from 'react';
import { RowCard } from '../../components/ui/Card';
import { Heading } from '../../components/ui/Heading';
import { Icon, type IconName } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { dotted } from '../../domain/basics/text/phrases';
import { reportOf } from '../../domain/record/inspection';
import { figureIdAt } from '../../domain/report/figureIds';
import type { FigurePlace } from '../../domain/report/neededFigures';
import {
  type PlainCheck,
  type SigningCheck,
  signingChecks,
} from '../../domain/report/signingChecks';
import { useGoToFigure } from '../../hooks/useGoToFigure';
import { useGoToSubject } from '../../hooks/useGoToSubject';
import { useInspection, useOpenInspection } from '../../hooks/useInspection';
import { useSettings } from '../../hooks/useSettings';
import { useStack } from '../../hooks/useStack';
import { t } from '../../i18n';
import { describeFacts } from '../../i18n/describeFacts';
import { gapReason } from '../../i18n/describeGap';
import { ContradictionRow } from './ContradictionRow';
import { LinkGroup } from './LinkGroup';

interface PlainLink {
  icon: IconName;
  color?: 'fail' | 'advisory';
  screen: 'Recalls' | 'VehicleDetails' | 'Codes' | 'PhotoWalk';
  figure?: string;
}

const PLAIN_LINKS: Record<PlainCheck, PlainLink> = {
  doNotDrive: { icon: 'alert-octagon', color: 'fail', screen: 'Recalls' },
  similarDoNotDrive: { icon: 'alert-octagon', color: 'fail', screen: 'Recalls' },
  unnamed: { icon: 'alert', color: 'advisory', screen: 'VehicleDetails' },
  decodePending: { icon: 'clock-outline', screen: 'VehicleDetails' },
  recallsPending: { icon: 'clock-outline', screen: 'Recalls' },
  recallsFailed: { icon: 'alert-circle', screen: 'Recalls' },
  recallsUnmatched: { icon: 'help-circle', color: 'advisory', screen: 'Recalls' },
  noScan: { icon: 'engine-outline', screen: 'Codes' },
  noOdometer: {
    icon: 'counter',
    screen: 'VehicleDetails',
    figure: figureIdAt({ kind: 'odometer' }),
  },
  noCover: { icon: 'image-outline', screen: 'PhotoWalk' },
};

function figureTitle(place: FigurePlace): string {
  if (place.kind === 'odometer') return t('vehicle.odometer');
  const { title } = place.item;
  return place.kind === 'reading' ? title : t('finish.makersLimitOf', { title });
}

function CheckRow({ check }: { check: SigningCheck }): ReactNode {
  const navigation = useStack();
  const goToSubject = useGoToSubject();
  const goToFigure = useGoToFigure();
  const { inspectionId } = useOpenInspection();

  if ('passed' in check) return <ContradictionRow {...check} />;
  if (check.kind === 'assumedFacts') {
    return (
      <ListRow
        leading={<Icon name="car-info" color="advisory" />}
        title={t('facts.confirm', { count: check.facts.length })}
        detail={describeFacts(check.facts)}
        onPress={() => navigation.setParams({ factsUp: true })}
      />
    );
  }
  if (check.kind === 'ruledOut') {
    return (
      <LinkGroup
        leading={<Icon name="playlist-remove" color="advisory" />}
        title={t('facts.ruledOut', { count: check.items.length })}
        detail={t('facts.ruledOutDetail')}
        links={check.items.map(({ subject, title, sectionTitle }) => ({
          title,
          detail: sectionTitle,
          onPress: () => goToSubject(subject, { sheetOnly: true }),
        }))}
      />
    );
  }
  if (check.kind === 'unanswered') {
    return (
      <LinkGroup
        leading={<Icon name="chat-question-outline" color="advisory" />}
        title={t('questions.unanswered', { count: check.questions.length })}
        links={check.questions.map(({ subject, title }) => ({
          title,
          onPress: () => goToSubject(subject, { sheetOnly: true }),
        }))}
      />
    );
  }
  if (check.kind === 'neededFigures') {
    return (
      <LinkGroup
        leading={<Icon name="help-circle-outline" color="muted" />}
        title={t('finish.neededFigures', { count: check.figures.length })}
        links={check.figures.map(({ place, neededBy }) => ({
          title: figureTitle(place),
          detail: t('finish.toGrade', { titles: dotted(...neededBy) }),
          onPress: () => goToFigure(place),
        }))}
      />
    );
  }
  if (check.kind === 'notInspected') {
    const links = check.sections.flatMap(({ sectionTitle, gaps }) =>
      gaps.map((gap) => ({
        title: gap.title,
        detail: dotted(sectionTitle, gapReason(gap)),
        onPress: () => goToSubject(gap.subject),
      })),
    );
    return (
      <LinkGroup
        leading={<Icon name="eye-off-outline" color="muted" />}
        title={t('finish.notInspected', { count: links.length })}
        links={links}
      />
    );
  }
  if (check.kind === 'noPhoto') {
    return (
      <ListRow
        leading={<Icon name="camera-outline" color="muted" />}
        title={t('finish.noPhoto', { count: check.count })}
        prompt={t('finish.photographThem', { count: check.count })}
        onPress={() => navigation.navigate('PhotoWalk', { inspectionId, through: 'findings' })}
      />
    );
  }
  const { icon, color = 'muted', screen, figure } = PLAIN_LINKS[check.kind];
  return (
    <ListRow
      leading={<Icon name={icon} color={color} />}
      title={t(`finish.checks.${check.kind}`)}
      onPress={() =>
        screen === 'PhotoWalk'
          ? navigation.navigate(screen, { inspectionId, through: 'views' })
          : navigation.push(screen, { inspectionId, figure })
      }
    />
  );
}

export function SigningChecks(): ReactNode {
  const settings = useSettings();
  const checks = useInspection(
    (inspection) =>
      inspection.status === 'draft' && signingChecks(reportOf(inspection, settings), inspection),
  );
  if (!checks) return null;
  if (checks.length === 0) return <Notice icon="check-all" title={t('finish.nothingToCheck')} />;
  return (
    <>
      <Heading title={t('finish.checkFirst')} aside={t('finish.notBlocking')} />
      <RowCard role="group" aria-label={t('finish.checkFirst')}>
        {checks.map((check) => (
          <CheckRow key={'against' in check ? check.against.subject : check.kind} check={check} />
        ))}
      </RowCard>
    </>
  );
}
