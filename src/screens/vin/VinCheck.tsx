import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { LookupNotice } from '../../components/lookups/LookupNotice';
import { Card, RowCard } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { Text } from '../../components/ui/Text';
import { Touch } from '../../components/ui/Touch';
import { dotted } from '../../domain/basics/text/phrases';
import { traitsOf } from '../../domain/templates/vehicleClasses';
import { type Candidate, correctionCandidates } from '../../domain/vin/candidates';
import { hasValidCheckDigit, VIN_LENGTH } from '../../domain/vin/checkDigit';
import { decodeVin, yearText } from '../../domain/vin/decode';
import { useReport } from '../../hooks/useInspection';
import { useOnline } from '../../hooks/useOnline';
import { t } from '../../i18n';
import { useServices } from '../../providers/services';
import { useColors } from '../../providers/theme';
import { layout } from '../../theme/layout';
import { CompareVin } from './CompareVin';

export interface CheckProps {
  /** The VIN is a candidate whose check digit was worked out afresh. */
  recomputed: boolean;
  onCorrect: (candidate: Candidate) => void;
  onNonStandard: () => void;
}

interface Props extends CheckProps {
  vin: string;
}

function CandidateRow({
  typed,
  candidate,
  onPress,
}: {
  typed: string;
  candidate: Candidate;
  onPress: () => void;
}): ReactNode {
  const { vin, changedIndexes, recomputed } = candidate;
  const changedStyle = [styles.changed, { backgroundColor: useColors().primaryTint }];
  const [first = 0] = changedIndexes;
  const change = { count: changedIndexes.length, from: typed[first], to: vin[first] };
  return (
    <Touch style={[layout.row, styles.candidate]} onPress={onPress}>
      <Text variant="bodyStrong" tabular>
        {[...vin].map((character, at) =>
          changedIndexes.includes(at) ? (
            <Text key={at} variant="bodyStrong" color="primary" style={changedStyle}>
              {character}
            </Text>
          ) : (
            character
          ),
        )}
      </Text>
      <Text variant="meta" color="muted" style={styles.reason}>
        {recomputed ? t('vin.recomputed') : t('vin.changed', change)}
      </Text>
      <Icon name="chevron-right" color="muted" />
    </Touch>
  );
}

/** What the VIN so far says, whether its check digit passes, and what to do if not. */
export function VinCheck({ vin, recomputed, onCorrect, onNonStandard }: Props): ReactNode {
  const [comparing, setComparing] = useState<string | null>(null);
  const today = useServices().clock.now();
  const online = useOnline();
  const foreign = useReport((report) => !!traitsOf(report).foreignVin);
  const decoded = decodeVin(vin, today, foreign);
  const facts = [
    { label: t('vehicle.fields.year'), value: yearText(decoded) },
    { label: t('vehicle.maker'), value: decoded.maker },
    { label: t('vehicle.region'), value: decoded.region },
  ];

  if (hasValidCheckDigit(vin)) {
    return (
      <>
        {recomputed ? (
          <Notice
            tone="advisory"
            icon="alert"
            title={t('vin.corrected')}
            detail={t('vin.correctedDetail')}
          />
        ) : (
          <Notice tone="pass" icon="check-circle" title={t('vin.passes')} />
        )}
        <Card style={styles.facts}>
          {facts.map(({ label, value }) => (
            <View key={label} style={styles.fact}>
              <Text variant="meta" color="muted">
                {label}
              </Text>
              <Text variant="item">{value || t('vehicle.unknown')}</Text>
            </View>
          ))}
        </Card>
        {!online && <LookupNotice state="queued" />}
      </>
    );
  }

  const candidates = correctionCandidates(vin, today);
  const compared = candidates.find((candidate) => candidate.vin === comparing);
  const known = dotted(...facts.map(({ value }) => value));
  return (
    <>
      <Text variant="meta" color="muted">
        {known ? t('vin.readsAs', { facts: known }) : t('vin.whereToLook')}
      </Text>
      {vin.length === VIN_LENGTH && (
        <>
          <Notice
            tone="fail"
            icon="close-circle"
            title={t('vin.fails')}
            detail={t('vin.failsDetail')}
          />
          <RowCard role="group" aria-label={t('vin.candidates')}>
            {candidates.map((candidate) => (
              <CandidateRow
                key={candidate.vin}
                typed={vin}
                candidate={candidate}
                onPress={() =>
                  candidate.recomputed ? setComparing(candidate.vin) : onCorrect(candidate)
                }
              />
            ))}
          </RowCard>
          <RowCard>
            <ListRow title={t('vin.keepAsTyped')} onPress={onNonStandard} />
          </RowCard>
        </>
      )}
      {compared && (
        <CompareVin
          vin={compared.vin}
          onCancel={() => setComparing(null)}
          onMatch={() => {
            setComparing(null);
            onCorrect(compared);
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  candidate: { gap: 4 },
  changed: { textDecorationLine: 'underline' },
  reason: { flex: 1, textAlign: 'right' },
  facts: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 16 },
  fact: { maxWidth: '100%' },
});
