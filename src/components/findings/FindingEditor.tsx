import type { ReactNode } from 'react';
import { View } from 'react-native';
import { isEstimate, LARGEST_ESTIMATE } from '../../domain/basics/remarks';
import { dollarDecimals, formatDollars } from '../../domain/basics/text/numbers';
import { patchEntry } from '../../domain/inspection/edits';
import type { FindingSubject } from '../../domain/inspection/entries';
import { rewriteNote } from '../../domain/inspection/findingEdits';
import type { Evidence } from '../../domain/report/finding';
import { useEdit } from '../../hooks/useEdit';
import { useOpenInspection } from '../../hooks/useInspection';
import { t } from '../../i18n';
import { layout } from '../../theme/layout';
import { FigureBox } from '../figures/FigureBox';
import { type FigureField, numberField } from '../figures/figureField';
import { LockableField } from '../inspections/LockableField';
import { PhotoShelf } from '../photos/PhotoShelf';
import { Heading } from '../ui/Heading';
import { Text } from '../ui/Text';
import { QuickNotes } from './QuickNotes';

/** Give these to the Sheet that holds a FindingEditor. */
export function estimateFields(evidence: Evidence): FigureField[] {
  if (!evidence.finding) return [];
  return [
    numberField({
      id: `${evidence.subject}/estimate`,
      label: t('findings.estimate'),
      value: evidence.finding.estimate,
      unit: '$',
      decimals: dollarDecimals(evidence.finding.estimate),
      mostDecimals: 2,
      judge: (estimate) =>
        estimate !== null && !isEstimate(estimate)
          ? { refusal: t('findings.estimateRange', { most: formatDollars(LARGEST_ESTIMATE) }) }
          : { edit: patchEntry(evidence.subject as FindingSubject, { estimate }) },
    }),
  ];
}

interface Props {
  evidence: Evidence;
  quickNotes: string[];
}

/** The note, photos and estimate of an item, a tire, a brake corner, a panel or a pin. */
export function FindingEditor({ evidence, quickNotes }: Props): ReactNode {
  const edit = useEdit();
  const { locked } = useOpenInspection();
  const [estimate] = estimateFields(evidence);
  return (
    <>
      <View style={layout.stack}>
        <Heading flush title={t('findings.note')} />
        <QuickNotes evidence={evidence} phrases={quickNotes} />
        <LockableField
          key={evidence.subject}
          label={t('findings.note')}
          hideLabel
          multiline
          placeholder={t('findings.notePlaceholder')}
          value={evidence.note}
          onChangeText={(note) => edit(rewriteNote(evidence, () => note))}
        />
      </View>
      <PhotoShelf evidence={evidence} />
      {estimate && (
        <View style={layout.row}>
          <View style={layout.fill}>
            <Text variant="bodyStrong">{t('findings.estimate')}</Text>
            {!locked && (
              <Text variant="meta" color="muted">
                {t('findings.estimateHint')}
              </Text>
            )}
          </View>
          <FigureBox
            fieldId={estimate.id}
            label={estimate.label}
            prefix="$"
            figure={estimate.text}
          />
        </View>
      )}
    </>
  );
}
