import { AFTER_LYING_MESSAGE, POSITION_GUIDES, STEP_SIDE_LABELS, type RoutinePosition } from '@/constants/routines';
import { BYTES_PER_MEGABYTE } from '@/constants/units';
import { formatDecimal } from '../format/numbers';
import type { Routine, RoutineStep } from './routine';
import type { TimelinePoint } from './timeline';

/** A routine is labelled by the first of these positions that it uses. */
const POSITION_PRECEDENCE: readonly RoutinePosition[] = ['standing', 'elevated', 'supine'];

function usesPosition(routine: Routine, position: RoutinePosition): boolean {
  return routine.steps.some((step) => step.position === position);
}

function getMainPosition(routine: Routine): RoutinePosition {
  return POSITION_PRECEDENCE.find((position) => usesPosition(routine, position)) ?? 'seated';
}

export function describeRoutine(routine: Routine): string {
  return `${Math.ceil(routine.durationSec / 60)} min · ${POSITION_GUIDES[getMainPosition(routine)].label}`;
}

export function describeEquipment(routine: Routine): string {
  return POSITION_GUIDES[getMainPosition(routine)].equipment;
}

export function listSetups(routine: Routine): string[] {
  return [...new Set(routine.steps.map((step) => POSITION_GUIDES[step.position].setup))];
}

export function listCautions(routine: Routine): string[] {
  return [...new Set(routine.steps.flatMap((step) => POSITION_GUIDES[step.position].cautions))];
}

export function getClosingAdvice(routine: Routine): string | null {
  return usesPosition(routine, 'supine') || usesPosition(routine, 'elevated') ? AFTER_LYING_MESSAGE : null;
}

export function describeStep({ name, side }: RoutineStep): string {
  const sideLabel = STEP_SIDE_LABELS[side];
  return sideLabel ? `${name}, ${sideLabel.toLowerCase()}` : name;
}

export function getSpokenCue({ step, period, setup }: TimelinePoint): string {
  if (period === 'move') return `${step.cue} To make it easier: ${step.easierOption}`;
  return ['Get ready.', `${describeStep(step)}.`, setup].filter(Boolean).join(' ');
}

/** Formats whole seconds as `m:ss`. */
export function formatSeconds(totalSec: number): string {
  return `${Math.floor(totalSec / 60)}:${String(totalSec % 60).padStart(2, '0')}`;
}

export function formatFileSize(sizeBytes: number): string {
  return `${formatDecimal(sizeBytes / BYTES_PER_MEGABYTE)} MB`;
}
