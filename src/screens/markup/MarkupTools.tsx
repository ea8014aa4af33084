import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DoneButton } from '../../components/frame/DoneButton';
import { ChoiceRow } from '../../components/ui/ChoiceRow';
import { Icon, type IconName } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { Touch } from '../../components/ui/Touch';
import { markSchema } from '../../domain/topics/photos/marks';
import type { Pen } from '../../domain/topics/photos/marksEditing';
import { t } from '../../i18n';
import type { ColorName } from '../../theme/colors';
import { MARK_COLORS } from '../../theme/drawing';
import { layout, RADIUS, SPACE } from '../../theme/layout';

interface Props {
  hint: string;
  pen: Pen;
  original: boolean;
  onShape: (shape: Pen['shape']) => void;
  onColor: (color: Pen['color']) => void;
  onOriginal: (original: boolean) => void;
  onUndo: (() => void) | null;
}

function ToolFace({
  icon,
  label,
  ink,
}: {
  icon: IconName;
  label: string;
  ink: ColorName;
}): ReactNode {
  return (
    <>
      <Icon name={icon} size={20} color={ink} />
      <Text variant="metaStrong" color={ink}>
        {label}
      </Text>
    </>
  );
}

export function MarkupTools({
  hint,
  pen,
  original,
  onShape,
  onColor,
  onOriginal,
  onUndo,
}: Props): ReactNode {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SPACE.gutter);
  return (
    <View style={[layout.page, { paddingBottom }]}>
      <Text variant="meta" color="muted" centered numberOfLines={1} adjustsFontSizeToFit>
        {hint}
      </Text>
      <View style={styles.tools}>
        <ChoiceRow
          label={t('markup.shapeLabel')}
          chosen={pen.shape}
          onChoose={onShape}
          style={styles.shapes}
          choices={[
            { value: 'arrow', label: t('markup.shape.arrow'), icon: 'arrow-top-right' },
            { value: 'circle', label: t('markup.shape.circle'), icon: 'circle-outline' },
          ]}
        />
        <Touch
          ground="fill"
          disabled={!onUndo}
          style={[layout.centered, styles.tool]}
          onPress={() => onUndo?.()}
        >
          <ToolFace icon="undo" label={t('common.undo')} ink={onUndo ? 'text' : 'outline'} />
        </Touch>
        <Touch
          role="switch"
          aria-checked={original}
          ground={original ? 'primary' : 'fill'}
          style={[layout.centered, styles.tool]}
          onPress={() => onOriginal(!original)}
        >
          <ToolFace
            icon="eye-outline"
            label={t('markup.original')}
            ink={original ? 'on' : 'text'}
          />
        </Touch>
      </View>
      <View style={layout.row}>
        <View role="radiogroup" aria-label={t('markup.colorLabel')} style={styles.tools}>
          {markSchema.shape.color.options.map((color) => (
            <Touch
              key={color}
              role="radio"
              aria-label={t(`markup.color.${color}`)}
              aria-checked={color === pen.color}
              style={layout.centered}
              onPress={() => onColor(color)}
            >
              <View
                style={[layout.centered, styles.swatch, { backgroundColor: MARK_COLORS[color] }]}
              >
                {color === pen.color && <Icon name="check-bold" size={22} color="onAmber" />}
              </View>
            </Touch>
          ))}
        </View>
        <DoneButton grow={1} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tools: { flexDirection: 'row', gap: SPACE.tight },
  shapes: { flexGrow: 2, flexBasis: SPACE.tight },
  tool: { flex: 1, borderRadius: RADIUS.field },
  swatch: { width: 40, height: 40, borderRadius: 20 },
});
