import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { LockableField } from '../../components/inspections/LockableField';
import { FetchAgainButton } from '../../components/lookups/FetchAgainButton';
import { LookupNotice } from '../../components/lookups/LookupNotice';
import { OriginBadge } from '../../components/lookups/OriginBadge';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Text } from '../../components/ui/Text';
import { overrideField } from '../../domain/inspection/vehicleEdits';
import type { LatestField } from '../../domain/report/latestLookups';
import { AFTER_SIGNING } from '../../domain/report/reportAddendum';
import { VEHICLE_FIELDS, type VehicleField } from '../../domain/topics/vehicle/vehicleEntries';
import { useEdit } from '../../hooks/useEdit';
import { useHeldProblem } from '../../hooks/useHeldProblem';
import { useFacts, useOpenInspection } from '../../hooks/useInspection';
import { useLookups } from '../../hooks/useLookups';
import { t } from '../../i18n';
import { vehicleFieldName } from '../../i18n/describeFacts';
import { SPACE } from '../../theme/layout';

interface FieldProps extends LatestField {
  field: VehicleField;
  /** Recalls cannot be searched by its value. */
  unsearchable: boolean;
}

function Field({ field, value, origin, fallback, unsearchable }: FieldProps): ReactNode {
  const edit = useEdit();
  const { locked } = useOpenInspection();
  // Held until the field is left, or the fetched value would spring back into an emptied one.
  const [typing, setTyping] = useState<string | null>(null);
  const label = vehicleFieldName(field, useFacts());
  const badYear = field === 'year' && origin === 'edited' && unsearchable;
  const endTyping = (): void => setTyping(null);
  const problem = badYear ? t('vehicle.yearFormat') : undefined;
  const error = useHeldProblem(problem, typing !== null, endTyping);
  return (
    <View role="group" aria-label={label}>
      <LockableField
        label={label}
        value={typing ?? value}
        placeholder={fallback || (origin === 'pending' ? t('vehicle.waiting') : undefined)}
        aside={<OriginBadge origin={origin} />}
        error={error}
        inputMode={field === 'year' ? 'numeric' : 'text'}
        autoCapitalize="words"
        autoCorrect={false}
        onChangeText={(text) => {
          setTyping(text);
          edit(overrideField(field, text));
        }}
        onBlur={endTyping}
      />
      {!locked && origin === 'vin' && unsearchable && (
        <Text variant="meta" color="muted" style={styles.hint}>
          {t('vehicle.typeToSearch')}
        </Text>
      )}
      {!locked && origin === 'edited' && fallback !== '' && fallback !== value && (
        <Button
          compact
          look="plain"
          icon="restore"
          label={t('vehicle.reset', { value: fallback })}
          style={styles.reset}
          onPress={() => {
            endTyping();
            edit(overrideField(field, ''));
          }}
        />
      )}
    </View>
  );
}

export function VehicleFields(): ReactNode {
  const { fields, decode, afterSigning, searchGaps } = useLookups();
  return (
    <>
      <LookupNotice state={decode.state} />
      <Card>
        {VEHICLE_FIELDS.map((field) => (
          <Field
            key={field}
            field={field}
            unsearchable={searchGaps.some((gap) => gap === field)}
            {...fields[field]}
          />
        ))}
        {decode.fetchedAt !== null && (
          <Text variant="meta" color="muted">
            {decode.statements.join(' ')} {afterSigning.decode && AFTER_SIGNING}
          </Text>
        )}
        <FetchAgainButton compact state={decode.state} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  hint: { paddingTop: SPACE.tight },
  reset: { alignSelf: 'flex-start', maxWidth: '100%', paddingHorizontal: 0 },
});
