import { useCallback, useState } from 'react';
import type { Subject } from '../../domain/basics/subject';
import { isStillToMeasure, type ReportWheel } from '../../domain/report/wheelStatus';
import { useOpenInspection } from '../../hooks/useInspection';
import { type StackParams, useStack } from '../../hooks/useStack';

export interface WheelWalk<Wheel extends ReportWheel = ReportWheel> {
  wheels: Wheel[];
  open: Wheel;
  /** The wheel whose sheet is up. */
  inSheet: Wheel | undefined;
  goTo(subject: Subject): void;
  showSheet(subject?: Subject): void;
}

/** The walk around the vehicle, one wheel at a time. It starts at the first that is still to do. */
export function useWheelWalk<Wheel extends ReportWheel>(
  wheels: Wheel[],
  { focus, sheet }: StackParams['Tires' | 'Brakes'],
): WheelWalk<Wheel> {
  const navigation = useStack();
  const { locked } = useOpenInspection();
  const [start] = useState(
    () => wheels.find((wheel) => locked || isStillToMeasure(wheel))?.subject,
  );
  const goTo = useCallback(
    (subject: Subject) => {
      if (subject !== focus) navigation.setParams({ focus: subject });
    },
    [navigation, focus],
  );
  const find = (subject?: Subject): Wheel | undefined =>
    wheels.find((wheel) => wheel.subject === subject);
  const open = find(sheet ?? focus ?? start) ?? wheels[0];
  if (!open) throw new Error('This inspection has no wheels.');
  return {
    wheels,
    open,
    inSheet: find(sheet),
    goTo,
    showSheet: (subject) => navigation.setParams({ focus: open.subject, sheet: subject }),
  };
}
