import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FigureBox } from '../../components/figures/FigureBox';
import { type FigureField, numberField } from '../../components/figures/figureField';
import { BottomBar } from '../../components/frame/BottomBar';
import { DoneButton } from '../../components/frame/DoneButton';
import { InspectionScreen } from '../../components/frame/InspectionScreen';
import { ScrollBody } from '../../components/frame/ScrollBody';
import { LockableField } from '../../components/inspections/LockableField';
import { Card, RowCard } from '../../components/ui/Card';
import { ChoiceRow } from '../../components/ui/ChoiceRow';
import { Heading } from '../../components/ui/Heading';
import { IconDisc, ListRow } from '../../components/ui/ListRow';
import { dollarDecimals, formatDollars, formatNumber } from '../../domain/basics/text/numbers';
import { dotted } from '../../domain/basics/text/phrases';
import { patchEntry } from '../../domain/inspection/edits';
import { ODOMETER_ID } from '../../domain/report/figureIds';
import {
  HIGHEST_ODOMETER,
  HIGHEST_PRICE,
  isAskingPrice,
  isOdometerReading,
} from '../../domain/topics/vehicle/vehicleEntries';
import { useEdit, useLockedNotice } from '../../hooks/useEdit';
import { useOpenInspection, useReport } from '../../hooks/useInspection';
import type { ScreenProps } from '../../hooks/useStack';
import { t } from '../../i18n';
import { describeVin } from '../../i18n/describeVin';
import { layout } from '../../theme/layout';
import { VehicleFields } from './VehicleFields';

const ODOMETER_UNITS = (['mi', 'km'] as const).map((value) => ({ value, label: value }));

function odometerField(value: number | null, unit: string): FigureField {
  return numberField({
    id: ODOMETER_ID,
    label: t('vehicle.odometer'),
    value,
    unit,
    mostDecimals: 1,
    judge: (odometer) =>
      odometer !== null && !isOdometerReading(odometer)
        ? { refusal: t('vehicle.odometerRange', { most: formatNumber(HIGHEST_ODOMETER) }) }
        : { edit: patchEntry('details', { odometer }) },
  });
}

function priceField(value: number | null): FigureField {
  return numberField({
    id: 'details/askingPrice',
    run: 'price',
    label: t('vehicle.askingPrice'),
    value,
    unit: '$',
    decimals: dollarDecimals(value),
    mostDecimals: 2,
    judge: (askingPrice) =>
      askingPrice !== null && !isAskingPrice(askingPrice)
        ? { refusal: t('vehicle.priceRange', { most: formatDollars(HIGHEST_PRICE) }) }
        : { edit: patchEntry('details', { askingPrice }) },
  });
}

export function VehicleDetailsScreen({ navigation }: ScreenProps<'VehicleDetails'>): ReactNode {
  const { inspectionId, locked } = useOpenInspection();
  const vehicle = useReport((report) => report.vehicle);
  const edit = useEdit();
  const showLocked = useLockedNotice();
  const vinWords = describeVin(vehicle);
  const odometer = odometerField(vehicle.odometer, vehicle.odometerUnit);
  const price = priceField(vehicle.askingPrice);
  return (
    <InspectionScreen
      title={t('vehicle.details')}
      subtitle={vehicle.title}
      action={null}
      figures={[odometer, price]}
      footer={
        <BottomBar>
          <DoneButton grow={1} />
        </BottomBar>
      }
    >
      <ScrollBody>
        <Heading title={t('vehicle.job')} />
        <Card>
          <LockableField
            label={t('vehicle.client')}
            value={vehicle.clientName}
            autoCapitalize="words"
            onChangeText={(clientName) => edit(patchEntry('details', { clientName }))}
          />
          <LockableField
            label={t('vehicle.location')}
            value={vehicle.location}
            autoCapitalize="words"
            onChangeText={(location) => edit(patchEntry('details', { location }))}
          />
          <Heading flush title={odometer.label} />
          <View style={layout.row}>
            <FigureBox
              fieldId={odometer.id}
              label={odometer.label}
              figure={odometer.text}
              unit={vehicle.odometerUnit}
              style={layout.fill}
            />
            {!locked && (
              <ChoiceRow
                label={t('vehicle.odometerUnit')}
                choices={ODOMETER_UNITS}
                chosen={vehicle.odometerUnit}
                onChoose={(odometerUnit) => edit(patchEntry('details', { odometerUnit }))}
                style={styles.units}
              />
            )}
          </View>
          <Heading flush title={price.label} />
          <FigureBox fieldId={price.id} label={price.label} prefix="$" figure={price.text} />
          <LockableField
            label={t('vehicle.stockNumber')}
            value={vehicle.stockNumber}
            autoCapitalize="characters"
            autoCorrect={false}
            onChangeText={(stockNumber) => edit(patchEntry('details', { stockNumber }))}
          />
        </Card>
        <Heading title={t('vehicle.heading')} />
        <RowCard>
          <ListRow
            title={vehicle.vin}
            summary={vinWords.verified ? undefined : vinWords.check}
            detail={dotted(vinWords.source, vehicle.fromVin.region)}
            prompt={locked ? undefined : t('vehicle.changeVin')}
            leading={<IconDisc icon="barcode" />}
            endIcon={locked ? 'lock-outline' : 'chevron-right'}
            onPress={locked ? showLocked : () => navigation.navigate('Vin', { inspectionId })}
          />
        </RowCard>
        <VehicleFields />
      </ScrollBody>
    </InspectionScreen>
  );
}

const styles = StyleSheet.create({ units: { width: 108 } });
