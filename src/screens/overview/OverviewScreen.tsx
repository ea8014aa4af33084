import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FactsSheet } from '../../components/facts/FactsSheet';
import { TemplateOffer } from '../../components/facts/TemplateOffer';
import { BottomBar } from '../../components/frame/BottomBar';
import { Screen } from '../../components/frame/Screen';
import { ScrollBody } from '../../components/frame/ScrollBody';
import { CorrectionNotice } from '../../components/inspections/CorrectionNotice';
import { DamageNotices } from '../../components/inspections/DamageNotices';
import { DeleteInspectionDialog } from '../../components/inspections/DeleteInspectionDialog';
import { toolsOf } from '../../components/inspections/tools';
import { Button } from '../../components/ui/Button';
import { OverflowMenu } from '../../components/ui/OverflowMenu';
import { dotted } from '../../domain/basics/text/phrases';
import { reportOf } from '../../domain/record/inspection';
import { firstStep } from '../../domain/report/firstSteps';
import { nextGap } from '../../domain/report/gaps';
import { odometerText } from '../../domain/topics/vehicle/describeVehicle';
import { useGoToSubject } from '../../hooks/useGoToSubject';
import { useAltered, useInspection, useReport, useSignedAt } from '../../hooks/useInspection';
import { useDeleteInspection } from '../../hooks/useInspections';
import { useSettings } from '../../hooks/useSettings';
import type { ScreenProps } from '../../hooks/useStack';
import { t } from '../../i18n';
import { SPACE } from '../../theme/layout';
import { CodesTile } from './CodesTile';
import { FactsCard } from './FactsCard';
import { PhotosCard } from './PhotosCard';
import { QuestionsCard } from './QuestionsCard';
import { RecallsTile } from './RecallsTile';
import { ScoreCard } from './ScoreCard';
import { SectionList } from './SectionList';
import { SignedNotice } from './SignedNotice';
import { ToolTile } from './ToolTile';

export function OverviewScreen({ navigation, route }: ScreenProps<'Overview'>): ReactNode {
  const { inspectionId, factsUp } = route.params;
  const { vehicle, createdAt, next, tools } = useReport((report) => ({
    vehicle: report.vehicle,
    createdAt: report.createdAt,
    next: nextGap(report),
    tools: toolsOf(report),
  }));
  const settings = useSettings();
  const first = useInspection(
    (draft) => draft.status === 'draft' && firstStep(reportOf(draft, settings), draft),
  );
  const signedAt = useSignedAt();
  const altered = useAltered();
  const goToSubject = useGoToSubject();
  const deletion = useDeleteInspection();
  const [deleting, setDeleting] = useState(false);
  const opens =
    (screen: 'FindItem' | 'VehicleDetails' | 'Questions' | 'Exports' | 'Finish') => (): void =>
      navigation.navigate(screen, { inspectionId });
  const openPhotos = (): void =>
    navigation.navigate('PhotoWalk', { inspectionId, through: 'views' });
  const openFacts = (): void => navigation.setParams({ factsUp: true });
  const firstSteps = {
    facts: { title: t('facts.step'), open: openFacts },
    photos: { title: t('photos.heading'), open: openPhotos },
  };

  const actions = signedAt ? (
    <>
      <Button
        look="tint"
        grow={1}
        icon="draw"
        label={t('overview.signoff')}
        onPress={opens('Finish')}
      />
      <Button
        grow={3}
        icon="export-variant"
        label={t('overview.exports')}
        onPress={opens('Exports')}
      />
    </>
  ) : (
    <>
      <Button
        look={next ? 'tint' : 'solid'}
        grow={1}
        icon="flag-checkered"
        label={t('overview.finish')}
        onPress={opens('Finish')}
      />
      {next && (
        <Button
          grow={4}
          trailingIcon="arrow-right"
          label={t('overview.continueTo', {
            section: first ? firstSteps[first].title : next.sectionTitle,
          })}
          onPress={first ? firstSteps[first].open : () => goToSubject(next.subject)}
        />
      )}
    </>
  );

  return (
    <Screen
      title={vehicle.title}
      subtitle={dotted(vehicle.vin, odometerText(vehicle).replace(' ', '\u00a0'))}
      footer={<BottomBar>{actions}</BottomBar>}
      sheet={factsUp && <FactsSheet onClose={() => navigation.setParams({ factsUp: false })} />}
      action={
        <OverflowMenu
          title={vehicle.title}
          options={[
            { icon: 'magnify', label: t('section.find'), onPress: opens('FindItem') },
            {
              icon: 'card-text-outline',
              label: t('vehicle.details'),
              onPress: opens('VehicleDetails'),
            },
            {
              icon: 'export-variant',
              label: t(signedAt ? 'overview.exports' : 'overview.draftExports'),
              onPress: opens('Exports'),
            },
            {
              icon: 'trash-can-outline',
              tone: 'fail',
              label: t('overview.deleteInspection'),
              onPress: () => setDeleting(true),
            },
          ]}
        />
      }
    >
      <ScrollBody>
        <DamageNotices />
        {signedAt && !altered && <SignedNotice signedAt={signedAt} />}
        <CorrectionNotice />
        <ScoreCard />
        <FactsCard onPress={openFacts} />
        <TemplateOffer />
        <PhotosCard onPress={openPhotos} />
        <QuestionsCard onPress={opens('Questions')} />
        <View role="group" aria-label={t('overview.toolsLabel')} style={styles.tiles}>
          {tools.map((tool) => (
            <ToolTile key={tool.screen} {...tool} />
          ))}
          <CodesTile />
          <RecallsTile />
        </View>
        <SectionList />
      </ScrollBody>
      {deleting && (
        <DeleteInspectionDialog
          inspectionId={inspectionId}
          vehicle={vehicle}
          createdAt={createdAt}
          signed={signedAt !== null}
          onClose={() => setDeleting(false)}
          onDelete={() => {
            navigation.popToTop();
            deletion.mutate(inspectionId);
          }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.gap },
});
