import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { RowCard } from '../../components/ui/Card';
import { Heading } from '../../components/ui/Heading';
import { Icon, type IconName } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { dotted } from '../../domain/basics/text/phrases';
import { gapsBySection } from '../../domain/report/gaps';
import { type FigurePlace, neededFigures } from '../../domain/report/neededFigures';
import type { Report } from '../../domain/report/report';
import { coverPhoto } from '../../domain/report/subjects';
import { useGoToFigure } from '../../hooks/useGoToFigure';
import { useGoToSubject } from '../../hooks/useGoToSubject';
import { useStack } from '../../hooks/useStack';
import { t } from '../../i18n';
import { gapReason } from '../../i18n/describeGap';

interface Link {
  title: string;
  detail: string;
  onPress: () => void;
}

function LinkGroup({
  icon,
  title,
  links,
}: {
  icon: IconName;
  title: string;
  links: Link[];
}): ReactNode {
  const [expanded, setExpanded] = useState(false);
  return (
    <>
      <ListRow
        title={title}
        leading={<Icon name={icon} color="muted" />}
        endIcon={expanded ? 'chevron-up' : 'chevron-down'}
        expanded={expanded}
        onPress={() => setExpanded(!expanded)}
      />
      {expanded && (
        <View style={styles.links}>
          {links.map((link, index) => (
            <ListRow key={index} {...link} />
          ))}
        </View>
      )}
    </>
  );
}

function figureTitle(place: FigurePlace): string {
  if (place.kind === 'odometer') return t('vehicle.odometer');
  const { title } = place.item;
  return place.kind === 'reading' ? title : t('finish.makersLimitOf', { title });
}

export function StillOpen({ report }: { report: Report }): ReactNode {
  const navigation = useStack();
  const goToSubject = useGoToSubject();
  const goToFigure = useGoToFigure();
  const { inspectionId } = report;
  const figures = neededFigures(report).map(({ place, neededBy }) => ({
    title: figureTitle(place),
    detail: t('finish.toGrade', { titles: dotted(...neededBy) }),
    onPress: () => goToFigure(place),
  }));
  const gaps = gapsBySection(report).flatMap((section) =>
    section.gaps.map((gap) => ({
      title: gap.title,
      detail: dotted(section.sectionTitle, gapReason(gap)),
      onPress: () => goToSubject(gap.subject),
    })),
  );
  const unphotographed = report.findings
    .filter(({ photos }) => photos.length === 0)
    .map(({ subject, title, sectionTitle }) => ({
      title,
      detail: sectionTitle,
      onPress: () => navigation.navigate('Camera', { inspectionId, subject }),
    }));
  const link = (icon: IconName, title: string, onPress: () => void): ReactNode => (
    <ListRow
      key={title}
      title={title}
      leading={<Icon name={icon} color="muted" />}
      onPress={onPress}
    />
  );

  const rows = [
    figures.length > 0 && (
      <LinkGroup
        key="figures"
        icon="help-circle-outline"
        title={t('finish.neededFigures', { count: figures.length })}
        links={figures}
      />
    ),
    gaps.length > 0 && (
      <LinkGroup
        key="gaps"
        icon="eye-off-outline"
        title={t('finish.notInspected', { count: gaps.length })}
        links={gaps}
      />
    ),
    unphotographed.length > 0 && (
      <LinkGroup
        key="photos"
        icon="camera-off-outline"
        title={t('finish.noPhoto', { count: unphotographed.length })}
        links={unphotographed}
      />
    ),
    report.scan.state === 'notRecorded' &&
      link('engine-outline', t('finish.noScan'), () => goToSubject('scan')),
    report.vehicle.odometer === null &&
      link('counter', t('finish.noOdometer'), () =>
        navigation.navigate('VehicleDetails', { inspectionId }),
      ),
    !coverPhoto(report) &&
      link('image-outline', t('finish.noCover'), () => goToSubject('view:front-left')),
  ].filter(Boolean);

  if (rows.length === 0) return <Notice icon="check-all" title={t('finish.nothingOpen')} />;
  return (
    <>
      <Heading title={t('finish.stillOpen')} aside={t('finish.notBlocking')} />
      <RowCard role="group" aria-label={t('finish.stillOpen')}>
        {rows}
      </RowCard>
    </>
  );
}

const styles = StyleSheet.create({ links: { paddingLeft: 36 } });
