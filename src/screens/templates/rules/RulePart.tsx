import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { IconButton } from '../../../components/ui/IconButton';
import { Text } from '../../../components/ui/Text';
import { t } from '../../../i18n';
import { useColors } from '../../../providers/theme';
import { layout, SPACE } from '../../../theme/layout';
import { useOpenForm } from '../useEditorForm';

interface Props {
  title: string;
  onRemove: () => void;
  children: ReactNode;
}

/** One rule of a measure, or one alternative of a condition, under its title. */
export function RulePart({ title, onRemove, children }: Props): ReactNode {
  const form = useOpenForm();
  return (
    <View role="group" aria-label={title} style={layout.stack}>
      <View style={layout.spread}>
        <Text role="heading" variant="bodyStrong" color="primary" style={layout.shrink}>
          {title}
        </Text>
        <IconButton
          icon="close"
          color="muted"
          label={t('templates.removeRule', { title })}
          onPress={() => form.leave(onRemove)}
        />
      </View>
      {children}
    </View>
  );
}

/** Ties the fields of one rule together with a line down their side. */
export function RuleFrame({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={[layout.stack, styles.frame, { borderColor: useColors().outline }]}>
      {children}
    </View>
  );
}

export function AddRule({ label, onPress }: { label: string; onPress: () => void }): ReactNode {
  return <Button compact look="tint" icon="plus" label={label} onPress={onPress} />;
}

const styles = StyleSheet.create({
  frame: { borderLeftWidth: 1, paddingLeft: SPACE.gap, marginVertical: SPACE.tight },
});
