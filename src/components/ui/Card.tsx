import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useColors } from '../../providers/theme';
import { layout, RADIUS, SPACE } from '../../theme/layout';

export function Card({ style, ...rest }: ViewProps): ReactNode {
  const { surface } = useColors();
  return (
    <View style={[cardStyles.card, layout.raised, { backgroundColor: surface }, style]} {...rest} />
  );
}

export function Divider(): ReactNode {
  return <View style={[cardStyles.divider, { backgroundColor: useColors().fill }]} />;
}

/** A card of rows with a line between them. */
export function RowCard({ children, style, ...rest }: ViewProps): ReactNode {
  return (
    <Card style={[cardStyles.rows, style]} {...rest}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

export const cardStyles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, padding: SPACE.gutter, gap: SPACE.gap },
  rows: { paddingVertical: 0, gap: 0 },
  divider: { height: 1 },
});
