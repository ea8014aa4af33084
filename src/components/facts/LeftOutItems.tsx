import { memo, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { bringBack } from '../../domain/inspection/itemEdits';
import type { LeftOutItem } from '../../domain/report/scoreSheet';
import { useUndoableEdit } from '../../hooks/useEdit';
import { useOpenInspection, useReport } from '../../hooks/useInspection';
import { t } from '../../i18n';
import { useColors } from '../../providers/theme';
import { layout, RADIUS, SPACE } from '../../theme/layout';
import { TONES } from '../../theme/tones';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

export function useBringBack(): (item: Pick<LeftOutItem, 'subject' | 'title'>) => boolean {
  const editWithUndo = useUndoableEdit();
  return ({ subject, title }) =>
    editWithUndo(
      t('facts.broughtBack', { title }),
      bringBack(subject, true),
      bringBack(subject, false),
    );
}

export function BringBackLabel(): ReactNode {
  return (
    <Text variant="metaStrong" color="primary">
      {t('facts.bringBack')}
    </Text>
  );
}

/** The items that do not apply, of one section or of all. A tap brings one back. */
export const LeftOutItems = memo(function LeftOutItems({
  sectionId,
}: {
  sectionId?: string;
}): ReactNode {
  const colors = useColors();
  const { locked } = useOpenInspection();
  const onBringBack = useBringBack();
  const [expanded, setExpanded] = useState(false);
  const items = useReport(({ leftOut }) =>
    leftOut.filter((item) => !sectionId || item.sectionId === sectionId),
  );
  if (items.length === 0) return null;
  const list = locked ? (
    <Text style={styles.names}>{items.map(({ title }) => title).join('\n')}</Text>
  ) : (
    items.map((item) => (
      <ListRow
        key={item.subject}
        title={item.title}
        detail={sectionId ? undefined : item.sectionTitle}
        trailing={<BringBackLabel />}
        endIcon={null}
        onPress={() => onBringBack(item)}
      />
    ))
  );
  return (
    <View style={[layout.column, styles.box, { backgroundColor: colors[TONES.primary.tint] }]}>
      <ListRow
        leading={<Icon name="playlist-remove" color="primary" />}
        title={t('facts.leftOut', { count: items.length })}
        detail={locked || sectionId ? undefined : t('facts.leftOutDetail')}
        endIcon={expanded ? 'chevron-up' : 'chevron-down'}
        expanded={expanded}
        onPress={() => setExpanded(!expanded)}
      />
      {expanded && list}
    </View>
  );
});

const styles = StyleSheet.create({
  box: { paddingHorizontal: SPACE.gutter, borderRadius: RADIUS.card },
  names: { paddingBottom: SPACE.gutter },
});
