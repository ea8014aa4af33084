import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { buzz } from '../../components/haptics';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { Touch } from '../../components/ui/Touch';
import { t } from '../../i18n';
import { layout, RADIUS, SPACE } from '../../theme/layout';

/** An item, or the heading that stands for all the items of a section. */
export interface Tickable {
  key: string;
  label: string;
  isSection: boolean;
  itemIds: string[];
}

interface Props {
  row: Tickable;
  tickedCount: number;
  onTick: (itemIds: string[], on: boolean) => void;
}

export const TickRow = memo(function TickRow({
  row: { label, isSection, itemIds },
  tickedCount,
  onTick,
}: Props): ReactNode {
  const all = tickedCount === itemIds.length;
  const some = tickedCount > 0;
  const itemGround = all ? 'primaryTint' : 'surface';
  return (
    <Touch
      role="checkbox"
      aria-checked={all || (some && 'mixed')}
      aria-label={isSection ? t('templates.wholeSection', { title: label }) : label}
      ground={isSection ? undefined : itemGround}
      style={[layout.row, styles.row]}
      onPress={() => {
        buzz();
        onTick(itemIds, !all);
      }}
    >
      <Icon
        name={all ? 'checkbox-marked' : some ? 'minus-box' : 'checkbox-blank-outline'}
        color={some ? 'primary' : 'muted'}
      />
      <Text variant={isSection ? 'item' : 'body'} style={layout.fill}>
        {label}
      </Text>
      {isSection && (
        <Text variant="meta" color="muted" tabular>
          {t('common.countOf', { done: tickedCount, total: itemIds.length })}
        </Text>
      )}
    </Touch>
  );
});

interface TickProps {
  label: string;
  on: boolean;
  onChange: (on: boolean) => void;
}

/** A box that stands alone. */
export function Tick({ label, on, onChange }: TickProps): ReactNode {
  const row = { key: label, label, isSection: false, itemIds: [label] };
  return <TickRow row={row} tickedCount={Number(on)} onTick={(_, ticked) => onChange(ticked)} />;
}

const styles = StyleSheet.create({
  row: {
    gap: SPACE.gutter,
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SPACE.tight,
    borderRadius: RADIUS.field,
  },
});
