import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RowCard } from '../../components/ui/Card';
import { Text } from '../../components/ui/Text';
import { formatNumber } from '../../domain/basics/text/numbers';
import { t } from '../../i18n';
import type { StoredCounts } from '../../storage/storedCounts';
import { layout, SPACE } from '../../theme/layout';

const ROWS = ['inspections', 'signed', 'photos', 'templates'] as const;
const COLUMNS = ['onPhone', 'survives', 'inBackup'] as const;

/** What the phone holds, what a backup holds, or the two side by side. */
export function StoredCountsTable(counts: {
  onPhone?: StoredCounts;
  survives?: StoredCounts;
  inBackup?: StoredCounts;
}): ReactNode {
  const columns = COLUMNS.flatMap((name) => (counts[name] ? { name, ...counts[name] } : []));
  const cell = [styles.cell, columns.length === 1 && styles.wide];
  return (
    <RowCard role="table" tabIndex={0}>
      <View role="row" style={[layout.row, styles.row]}>
        <View role="cell" style={layout.fill} />
        {columns.map(({ name }) => (
          <Text key={name} role="columnheader" variant="metaStrong" color="muted" style={cell}>
            {t(`backup.${name}`)}
          </Text>
        ))}
      </View>
      {ROWS.map((row) => (
        <View key={row} role="row" style={[layout.row, styles.row]}>
          <Text role="rowheader" style={layout.fill}>
            {t(`backup.counts.${row}`)}
          </Text>
          {columns.map((column) => (
            <Text key={column.name} role="cell" variant="item" tabular style={cell}>
              {formatNumber(column[row])}
            </Text>
          ))}
        </View>
      ))}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACE.gutter },
  cell: { width: '27%', textAlign: 'right' },
  wide: { width: '45%' },
});
