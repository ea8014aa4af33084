import type { Identity } from '../domain/topics/vehicle/vehicleEntries';
import { t } from '.';

interface VinWords {
  /** Only a check digit that was on the vehicle vouches for the other characters. */
  verified: boolean;
  check: string;
  source: string;
  /** The source, for where nothing beside it names the VIN. */
  sourceAlone: string;
}

/** How far a VIN can be relied on: whether it checks, and how it was taken from the vehicle. */
export function describeVin({ nonStandard, vinSource, vinCorrection }: Identity): VinWords {
  const recomputed = vinCorrection === 'checkDigit';
  const withCorrection = (source: string): string =>
    vinCorrection ? t('vin.thenCorrected', { source }) : source;
  return {
    verified: !nonStandard && !recomputed,
    check: nonStandard ? t('vehicle.unverified') : t(recomputed ? 'vin.corrected' : 'vin.passes'),
    source: withCorrection(t(`vehicle.source.${vinSource}`)),
    sourceAlone: withCorrection(t(`report.vinSource.${vinSource}`)),
  };
}
