import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SEVERITY_LOOKS } from '../../components/findings/looks';
import { SECTION_ICONS } from '../../components/templates/icons';
import { Badge } from '../../components/ui/Badge';
import { RowCard } from '../../components/ui/Card';
import { Heading } from '../../components/ui/Heading';
import { Icon } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Text } from '../../components/ui/Text';
import { formatPoints } from '../../domain/basics/text/numbers';
import { useOpenInspection, useReport } from '../../hooks/useInspection';
import { useStack } from '../../hooks/useStack';
import { t } from '../../i18n';

export function SectionList(): ReactNode {
  const navigation = useStack();
  const { inspectionId } = useOpenInspection();
  const sections = useReport((report) => report.sections.map(({ items, ...section }) => section));
  if (sections.length === 0) return null;
  const done = sections.filter(({ inspected, total }) => inspected === total).length;
  return (
    <>
      <Heading
        title={t('overview.sections')}
        aside={t('overview.sectionsComplete', { done, total: sections.length })}
      />
      <RowCard role="group" aria-label={t('overview.sections')}>
        {sections.map(({ id, title, icon, inspected, total, worst, points }) => (
          <ListRow
            key={id}
            title={title}
            leading={<Icon name={SECTION_ICONS[icon]} color="muted" />}
            endIcon={null}
            onPress={() => navigation.navigate('Section', { inspectionId, sectionId: id })}
            trailing={
              <>
                {worst && <Badge {...SEVERITY_LOOKS[worst]} label={formatPoints(points)} />}
                <View style={styles.progress}>
                  <Text variant="meta" color="muted" tabular style={styles.count}>
                    {total === 0 ? t('findings.outcome.na') : `${inspected}/${total}`}
                  </Text>
                  <ProgressBar done={inspected} total={total} />
                </View>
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
