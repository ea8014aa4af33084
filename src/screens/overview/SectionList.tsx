import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { OUTCOME_LOOKS, pointsCost, SEVERITY_LOOKS } from '../../components/findings/looks';
import { SECTION_ICONS } from '../../components/templates/icons';
import { Badge } from '../../components/ui/Badge';
import { RowCard } from '../../components/ui/Card';
import { Heading } from '../../components/ui/Heading';
import { Icon } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Text } from '../../components/ui/Text';
import { dotted } from '../../domain/basics/text/phrases';
import { type SectionProgress, sectionProgress } from '../../domain/report/sectionProgress';
import { useOpenInspection, useReport } from '../../hooks/useInspection';
import { useStack } from '../../hooks/useStack';
import { t } from '../../i18n';
import { describeProgress, describeSkips } from '../../i18n/describeProgress';

function Progress(progress: SectionProgress): ReactNode {
  const label = describeProgress(progress);
  if (progress.state === 'na') return <Badge {...OUTCOME_LOOKS.na} label={label} />;
  if (progress.state === 'skipped') return <Badge {...OUTCOME_LOOKS.notInspected} label={label} />;
  return (
    <View style={styles.progress}>
      <Text variant="meta" color="muted" tabular style={styles.count}>
        {label}
      </Text>
      <ProgressBar done={progress.inspected} total={progress.total} />
    </View>
  );
}

export function SectionList(): ReactNode {
  const navigation = useStack();
  const { inspectionId } = useOpenInspection();
  const sections = useReport((report) =>
    report.sections.map((section) => {
      const { id, title, icon, worst, points } = section;
      return { id, title, icon, worst, points, progress: sectionProgress(section) };
    }),
  );
  if (sections.length === 0) return null;
  const done = sections.filter(({ progress }) => progress.inspected === progress.total).length;
  const skipped = sections.filter(({ progress }) => progress.state === 'skipped').length;
  return (
    <>
      <Heading
        title={t('overview.sections')}
        aside={dotted(
          t('overview.sectionsComplete', { done, total: sections.length }),
          skipped > 0 && t('overview.skippedCount', { count: skipped }),
        )}
      />
      <RowCard role="group" aria-label={t('overview.sections')}>
        {sections.map(({ id, title, icon, progress, worst, points }) => (
          <ListRow
            key={id}
            title={title}
            detail={describeSkips(progress)}
            leading={<Icon name={SECTION_ICONS[icon]} color="muted" />}
            endIcon={null}
            onPress={() => navigation.navigate('Section', { inspectionId, sectionId: id })}
            trailing={
              <>
                {worst && <Badge {...SEVERITY_LOOKS[worst]} label={pointsCost(points)} />}
                <Progress {...progress} />
              </>
            }
          />
        ))}
      </RowCard>
    </>
  );
}

const styles = StyleSheet.create({
  progress: { minWidth: 52, gap: 2 },
  count: { textAlign: 'right' },
});
