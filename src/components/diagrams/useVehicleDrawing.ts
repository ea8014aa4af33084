import { useMemo } from 'react';
import { type DrawingId, drawingOf } from '../../domain/drawings/drawings';
import { type Equipment, equipped } from '../../domain/drawings/equipment';
import type { VehicleDrawing } from '../../domain/drawings/vehicleDrawing';
import { equipmentOf } from '../../domain/report/equipmentOf';
import { useReport } from '../../hooks/useInspection';

/** A drawing as it shows the open inspection's vehicle. */
export function useVehicleDrawing(id: DrawingId): {
  drawing: VehicleDrawing;
  equipment: Equipment;
} {
  const equipment = useReport((report) => equipmentOf(report, id));
  const drawing = useMemo(() => equipped(drawingOf(id), equipment), [id, equipment]);
  return { drawing, equipment };
}
