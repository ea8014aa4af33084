import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { buzz } from '../../components/haptics';
import { Card } from '../../components/ui/Card';
import { Icon, type IconName } from '../../components/ui/Icon';
import { IconButton } from '../../components/ui/IconButton';
import { Text } from '../../components/ui/Text';
import { Touch } from '../../components/ui/Touch';
import { t } from '../../i18n';
import { layout, SPACE } from '../../theme/layout';
import { TYPE } from '../../theme/typography';

export interface Movable {
  id: string;
  title: string;
  isFirst: boolean;
  isLast: boolean;
  onMove: (id: string, by: 1 | -1) => void;
}

export function MoveHandles({ id, title, isFirst, isLast, onMove }: Movable): ReactNode {
  const handle = (by: 1 | -1): ReactNode => (
    <IconButton
      icon={by < 0 ? 'arrow-up' : 'arrow-down'}
      label={t(by < 0 ? 'templates.moveUp' : 'templates.moveDown', { title })}
      ground="fill"
      disabled={by < 0 ? isFirst : isLast}
      onPress={() => {
        buzz();
        onMove(id, by);
      }}
    />
  );
  return (
    <View style={styles.handles}>
      {handle(-1)}
      {handle(1)}
    </View>
  );
}

/** Every row is as high as two lines of title and one of detail, so a long list can jump. */
export function useRowHeight(): number {
  const lines = 2 * TYPE.bodyStrong.lineHeight + TYPE.meta.lineHeight;
  return Math.ceil(lines * Math.max(1, useWindowDimensions().fontScale)) + SPACE.gutter;
}

interface Props extends Movable {
  detail: string;
  icon?: IconName;
  onOpen: (id: string) => void;
}

/** A section or an item, with its up and down handles. */
export const MovableRow = memo(function MovableRow({
  detail,
  icon,
  onOpen,
  ...movable
}: Props): ReactNode {
  return (
    <Card
      role="group"
      aria-label={movable.title}
      style={[layout.row, styles.card, { height: useRowHeight() }]}
    >
      <Touch style={[layout.fill, layout.row, styles.opener]} onPress={() => onOpen(movable.id)}>
        {icon && <Icon name={icon} color="muted" />}
        <View style={layout.fill}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {movable.title}
          </Text>
          <Text variant="meta" color="muted" numberOfLines={1}>
            {detail}
          </Text>
        </View>
      </Touch>
      <MoveHandles {...movable} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
  opener: { alignSelf: 'stretch', gap: SPACE.gutter },
  handles: { flexDirection: 'row', gap: SPACE.tight },
});
