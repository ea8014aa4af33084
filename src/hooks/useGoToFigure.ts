import { useRoute } from '@react-navigation/native';
import { figureIdAt } from '../domain/report/figureIds';
import type { FigurePlace } from '../domain/report/neededFigures';
import { useOpenInspection } from './useInspection';
import { useStack } from './useStack';

/** Opens the number pad on a figure. From another screen or section, Back then returns. */
export function useGoToFigure(): (place: FigurePlace) => void {
  const navigation = useStack();
  const here: { sectionId?: string } = useRoute().params ?? {};
  const { inspectionId } = useOpenInspection();
  return (place) => {
    const params = { inspectionId, figure: figureIdAt(place) };
    if (place.kind === 'odometer') return navigation.push('VehicleDetails', params);
    const { sectionId } = place;
    if (sectionId === here.sectionId) navigation.navigate('Section', { ...params, sectionId });
    else navigation.push('Section', { ...params, sectionId });
  };
}
