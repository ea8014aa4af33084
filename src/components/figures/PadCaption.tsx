import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { keepUnitsWithFigures } from '../../domain/basics/text/phrases';
import { layout, RADIUS, SPACE } from '../../theme/layout';
import { TONES } from '../../theme/tones';
import { Badge } from '../ui/Badge';
import { Caution } from '../ui/Caution';
import { FieldProblem } from '../ui/FieldProblem';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touch } from '../ui/Touch';
import type { FigureField } from './figureField';
import { usePad } from './padController';

interface Props {
  field: FigureField;
  /** What its box shows, saved or not. */
  text: string;
  refusal: string;
}

/** Above the keys: what is being typed, and what it would mean. */
export function PadCaption({ field, text, refusal }: Props): ReactNode {
  const pad = usePad();
  const typed = field.judge(text);
  // A lone sign or point is no figure yet, and the limits still hold.
  const check = 'edit' in typed ? typed : field.judge('');
  const { badge, working, limits, question } = 'edit' in check && !refusal ? check : {};
  // A likely slip, such as 121 V, must not look sound.
  const falseComfort = !!question && badge?.tone === 'pass';
  // It takes the limits' room until there is a figure to judge.
  const caution = text === '' ? field.caution : '';
  const remark = !refusal && (working || field.hint);
  return (
    <>
      <View style={layout.fill}>
        <View style={[layout.spread, styles.title]}>
          <Text variant="bodyStrong" numberOfLines={2} style={layout.shrink}>
            {field.label}
          </Text>
          {badge && !falseComfort && <Badge {...badge} />}
        </View>
        <FieldProblem text={refusal} />
        <Caution text={caution} />
        {!!remark && (
          <Text
            variant={working ? 'metaStrong' : 'meta'}
            color={working && badge?.tone ? TONES[badge.tone].ink : 'muted'}
            numberOfLines={3}
          >
            {remark}
          </Text>
        )}
        {!!limits && !caution && (
          <Text variant="meta" color="muted">
            {keepUnitsWithFigures(limits)}
          </Text>
        )}
      </View>
      {field.skip && text === '' && (
        <Touch ground="fill" style={[layout.centered, styles.skip]} onPress={() => pad.skip()}>
          <Icon name="debug-step-over" size={20} />
          <Text variant="metaStrong" maxFontSizeMultiplier={1.2}>
            {field.skip.label}
          </Text>
        </Touch>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  title: { minHeight: 26, flexWrap: 'wrap', rowGap: 0, alignContent: 'center' },
  skip: { paddingHorizontal: SPACE.gap, borderRadius: RADIUS.field },
});
