import type { ReactNode } from 'react';
import { usePad } from '../../components/figures/padController';
import { toolsOf } from '../../components/inspections/tools';
import { Badge } from '../../components/ui/Badge';
import { RowCard } from '../../components/ui/Card';
import { IconDisc, ListRow } from '../../components/ui/ListRow';
import type { SectionRole } from '../../domain/templates/template';
import { useOpenInspection, useReport } from '../../hooks/useInspection';
import { useStack } from '../../hooks/useStack';
import { t } from '../../i18n';

/** The measuring screens that count under this section, so that the walk misses none. */
export function SectionTools({ role }: { role: SectionRole }): ReactNode {
  const navigation = useStack();
  const pad = usePad();
  const { inspectionId } = useOpenInspection();
  const surveys = useReport(({ tires, brakes, paint, pins }) => ({ tires, brakes, paint, pins }));
  const tools = toolsOf(surveys).filter((tool) => tool.role === role);
  if (tools.length === 0) return null;
  return (
    <RowCard>
      {tools.map(({ screen, icon, badge }) => (
        <ListRow
          key={screen}
          title={t(`overview.toolPurpose.${screen}`)}
          leading={<IconDisc icon={icon} />}
          trailing={<Badge {...badge} />}
          onPress={() => pad.leave(() => navigation.navigate(screen, { inspectionId }))}
        />
      ))}
    </RowCard>
  );
}
