import type { Grade } from './grade';

export const FLUID_LEVELS = ['low', 'ok', 'high', 'notChecked'] as const;
export const FLUID_CONDITIONS = ['clean', 'dark', 'contaminated', 'notChecked'] as const;

export interface FluidState {
  level: (typeof FLUID_LEVELS)[number] | null;
  condition: (typeof FLUID_CONDITIONS)[number] | null;
}

/** Null is not inspected. A good level or condition alone is recorded, but is no pass. */
export function gradeFluid({ level, condition }: FluidState): Grade | null {
  if (condition === 'contaminated') return 'fail';
  if (level === 'low' || level === 'high' || condition === 'dark') return 'advisory';
  if (level === 'ok' && condition === 'clean') return 'pass';
  return level === 'ok' || condition === 'clean' ? 'recorded' : null;
}

export function isChecked(state: string | null): boolean {
  return state !== null && state !== 'notChecked';
}

export function isMarkedUnchecked({ level, condition }: FluidState): boolean {
  return level === 'notChecked' && condition === 'notChecked';
}

function inWords(state: FluidState[keyof FluidState]): string {
  if (state === 'ok') return 'OK';
  return state && isChecked(state) ? state : 'not checked';
}

export function fluidText({ level, condition }: FluidState): string {
  return `Level ${inWords(level)}, condition ${inWords(condition)}`;
}

/** "low and dark"; empty for a sound fluid. */
export function fluidProblem({ level, condition }: FluidState): string {
  const wrongLevel = level === 'high' ? 'overfilled' : level === 'low' && level;
  const wrongCondition = (condition === 'dark' || condition === 'contaminated') && condition;
  return [wrongLevel, wrongCondition].filter(Boolean).join(' and ');
}
