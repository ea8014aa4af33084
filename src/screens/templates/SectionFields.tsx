import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card, Divider } from '../../components/ui/Card';
import { ChoiceRow } from '../../components/ui/ChoiceRow';
import { Stepper } from '../../components/ui/Stepper';
import { Text } from '../../components/ui/Text';
import { TextField } from '../../components/ui/TextField';
import {
  MAX_SECTION_WEIGHT,
  sectionRoleSchema,
  type TemplateSection,
} from '../../domain/templates/template';
import type { SectionPatch } from '../../domain/templates/templateEdits';
import {
  readSectionTitle,
  readWeight,
  type SectionName,
  stepWeight,
} from '../../domain/templates/typedFields';
import { t } from '../../i18n';
import { layout, SPACE } from '../../theme/layout';
import { ProblemLine, problemText } from './CheckedField';
import { Disclosure } from './Disclosure';
import { useChecked } from './useChecked';

interface Props {
  section: TemplateSection;
  onPatch: (patch: SectionPatch) => void;
}

const ROLE_CHOICES = ['none', ...sectionRoleSchema.options] as const;
const WEIGHT_WIDTH = 68;

function WeightField({ section: { weight }, onPatch }: Props): ReactNode {
  const { fontScale } = useWindowDimensions();
  const input = useChecked<number, string>({
    label: t('templates.weight'),
    saved: weight,
    show: String,
    read: readWeight,
    onSave: (value) => onPatch({ weight: value }),
  });
  return (
    <View style={styles.fields}>
      <View style={layout.row}>
        <View style={layout.fill}>
          <Text variant="bodyStrong">{t('templates.weight')}</Text>
          <Text variant="meta" color="muted">
            {t('templates.weightRange', { most: MAX_SECTION_WEIGHT })}
          </Text>
        </View>
        <Stepper
          label={t('templates.weight')}
          value={input.typed}
          canDecrease={weight > 0}
          canIncrease={weight < MAX_SECTION_WEIGHT}
          onStep={(by) => input.enter(String(stepWeight(weight, by)))}
        >
          <TextField
            hideLabel
            selectTextOnFocus
            label={t('templates.weight')}
            keyboardType="decimal-pad"
            textAlign="center"
            value={input.typed}
            onChangeText={input.type}
            onBlur={input.leave}
            style={{ width: WEIGHT_WIDTH * Math.max(1, fontScale) }}
          />
        </Stepper>
      </View>
      <ProblemLine problem={input.problem} />
    </View>
  );
}

export function SectionFields({
  section,
  others,
  onPatch,
}: Props & { others: TemplateSection[] }): ReactNode {
  const unnamed = section.title === t('templates.newSection');
  const role = section.role ?? 'none';
  const title = useChecked<SectionName, string>({
    label: t('templates.sectionTitle'),
    saved: { title: section.title, role: section.role },
    show: (name) => name.title,
    read: (text, before) => readSectionTitle(text, before, others),
    onSave: onPatch,
  });
  return (
    <Card style={styles.card}>
      <WeightField section={section} onPatch={onPatch} />
      <Divider />
      <Disclosure
        title={t('templates.titleAndRole')}
        summary={t(`templates.roleEffects.${role}`)}
        startsOpen={unnamed}
      >
        <View style={styles.fields}>
          <TextField
            label={t('templates.sectionTitle')}
            autoFocus={unnamed}
            selectTextOnFocus={unnamed}
            value={title.typed}
            error={problemText(title.problem)}
            onChangeText={title.type}
            onBlur={title.leave}
          />
          <ChoiceRow
            label={t('templates.role')}
            choices={ROLE_CHOICES.map((value) => ({ value, label: t(`templates.roles.${value}`) }))}
            chosen={role}
            onChoose={(chosen) => {
              title.reset();
              onPatch({ role: chosen === 'none' ? null : chosen });
            }}
          />
          <Text variant="meta" color="muted">
            {t('templates.roleDetail')}
          </Text>
          <TextField
            multiline
            numberOfLines={4}
            label={t('templates.sectionCaution')}
            placeholder={t('templates.cautionPlaceholder')}
            value={section.caution}
            onChangeText={(caution) => onPatch({ caution: caution.trim() })}
          />
        </View>
      </Disclosure>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: 0 },
  fields: { gap: SPACE.gap, paddingBottom: SPACE.gutter },
});
