import type { ReactNode } from 'react';
import { Card } from '../../components/ui/Card';
import { overrideField } from '../../domain/vehicle/vehicleEdits';
import { VEHICLE_FIELDS } from '../../domain/vehicle/vehicleEntries';
import { useEdit } from '../../hooks/useEdit';
import { useReport } from '../../hooks/useInspection';
import { t } from '../../i18n';
import { LockableField } from '../../components/inspections/LockableField';

export function VehicleFields(): ReactNode {
  const edit = useEdit();
  const fields = useReport((report) => report.vehicle.fields);
  return (
    <Card>
      {VEHICLE_FIELDS.map((field) => (
        <LockableField
          key={field}
          label={t(`vehicle.fields.${field}`)}
          value={fields[field].origin === 'edited' ? fields[field].value : ''}
          placeholder={fields[field].fallback}
          onChangeText={(text) => edit(overrideField(field, text))}
        />
      ))}
    </Card>
  );
}
