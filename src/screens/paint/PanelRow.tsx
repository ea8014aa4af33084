import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { FigureBox } from '../../components/figures/FigureBox';
import { usePad } from '../../components/figures/padController';
import { EvidenceStrip } from '../../components/findings/EvidenceStrip';
import { useKeptInView } from '../../components/frame/reveal';
import { CameraButton } from '../../components/photos/CameraButton';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { Touch } from '../../components/ui/Touch';
import type { Subject } from '../../domain/basics/subject';
import { formatFigure, withUnit } from '../../domain/basics/text/numbers';
import type { ReportPanel } from '../../domain/report/report';
import { useLockedNotice } from '../../hooks/useEdit';
import { useOpenInspection } from '../../hooks/useInspection';
import { t } from '../../i18n';
import { layout, SPACE, TARGET } from '../../theme/layout';
import { TONES } from '../../theme/tones';
import { panelBadge, panelFieldId } from './panelFigures';

interface Props {
  panel: ReportPanel;
  /** Scrolls the row into sight. */
  sought: boolean;
  onOpen: (subject: Subject) => void;
}

/** Below this the name needs the room that the icon takes. */
const LEAST_WIDTH_FOR_ICON = 372;

export const PanelRow = memo(function PanelRow({ panel, sought, onOpen }: Props): ReactNode {
  const pad = usePad();
  const { locked } = useOpenInspection();
  const showLocked = useLockedNotice();
  const { width, fontScale } = useWindowDimensions();
  const open = (): boolean => pad.leave(() => onOpen(panel.subject));
  const figure = formatFigure(panel.microns);
  const { icon, tone, label } = panelBadge(panel);
  return (
    <View
      ref={useKeptInView(sought)}
      role="group"
      aria-label={panel.name}
      collapsable={false}
      style={styles.row}
    >
      <View style={layout.row}>
        <Touch style={[layout.fill, layout.row]} onPress={locked ? showLocked : open}>
          {(locked || width / fontScale >= LEAST_WIDTH_FOR_ICON) && (
            <Icon name={icon} size={22} color={TONES[tone].ink} />
          )}
          <View style={layout.fill}>
            <Text variant="bodyStrong">{panel.name}</Text>
            <Text variant="meta" color="muted">
              {label}
            </Text>
          </View>
          {locked && (
            <Text variant="item" color={panel.finding ? 'advisory' : 'text'} tabular>
              {figure ? withUnit(figure, t('paint.unit')) : '–'}
            </Text>
          )}
        </Touch>
        {!locked && (
          <>
            <CameraButton evidence={panel} />
            <FigureBox
              fieldId={panelFieldId(panel.panel)}
              label={panel.name}
              figure={figure}
              unit={t('paint.unit')}
              tone={panel.finding ? tone : undefined}
              style={styles.figure}
            />
          </>
        )}
      </View>
      <EvidenceStrip evidence={panel} onPress={open} />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingVertical: SPACE.gap, gap: SPACE.tight },
  figure: { minHeight: TARGET.result },
});
