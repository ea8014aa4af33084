import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Flag, type Flagged, isDefect } from '../../domain/basics/flags';
import type { Severity } from '../../domain/basics/severity';
import { chooseFlagSeverity } from '../../domain/inspection/findingEdits';
import { type Evidence, hasOwnSeverity } from '../../domain/report/finding';
import { useEdit } from '../../hooks/useEdit';
import { useOpenInspection } from '../../hooks/useInspection';
import { t } from '../../i18n';
import { useColors } from '../../providers/theme';
import { layout, RADIUS, SPACE } from '../../theme/layout';
import { toneColors } from '../../theme/tones';
import { Sheet } from '../frame/Sheet';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { estimateFields, FindingEditor } from './FindingEditor';
import { SEVERITY_LOOKS } from './looks';
import { SeverityPicker } from './SeverityPicker';

export function FlagNotices({ flags }: { flags: Flag[] }): ReactNode {
  const colors = useColors();
  return flags.map(({ code, title, detail, severity }) => {
    const { tone, icon, solid = false } = SEVERITY_LOOKS[severity];
    const { ground, ink } = toneColors(tone, solid);
    return (
      <View
        key={code}
        role="status"
        style={[layout.row, styles.flag, { backgroundColor: colors[ground] }]}
      >
        <Icon name={icon} size={20} color={ink} />
        <View style={[layout.fill, layout.spread, styles.words]}>
          <Text variant="bodyStrong" color={ink} style={layout.shrink}>
            {title}
          </Text>
          <Text variant="meta" color={ink} style={layout.shrink}>
            {detail}
          </Text>
        </View>
      </View>
    );
  });
}

interface Props {
  flagged: Evidence & Flagged;
  subtitle?: string;
  quickNotes: string[];
  onClose: () => void;
}

/** The sheet of a tire, a brake corner, a paint panel or a trouble code. */
export function FlaggedSheet({ flagged, subtitle, quickNotes, onClose }: Props): ReactNode {
  const edit = useEdit();
  const { locked } = useOpenInspection();
  const { gradedSeverity } = flagged;
  const choose = (severity: Severity | null): boolean =>
    edit(chooseFlagSeverity(flagged, severity));
  return (
    <Sheet
      title={flagged.title}
      subtitle={subtitle ?? flagged.sectionTitle}
      figures={estimateFields(flagged)}
      onClose={onClose}
    >
      {/* A notice for a tapped defect would push the quick notes from under the thumb. */}
      <FlagNotices flags={flagged.flags.filter((flag) => locked || !isDefect(flag))} />
      <SeverityPicker evidence={flagged} onChoose={choose} />
      {!locked &&
        !gradedSeverity &&
        (flagged.finding ? (
          <Button
            compact
            look="tint"
            icon="eraser"
            label={t('findings.clearSeverity')}
            onPress={() => choose(null)}
          />
        ) : (
          <Text variant="meta" color="muted">
            {t('findings.noSeverity')}
          </Text>
        ))}
      {gradedSeverity && hasOwnSeverity(flagged) && (
        <Text variant="meta" color="muted">
          {t('figures.ownSeverity', {
            severity: t(`findings.severity.${gradedSeverity}`).toLowerCase(),
          })}
        </Text>
      )}
      <FindingEditor evidence={flagged} quickNotes={quickNotes} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  flag: { paddingHorizontal: 10, paddingVertical: SPACE.gap, borderRadius: RADIUS.field },
  words: { flexWrap: 'wrap', rowGap: 0 },
});
