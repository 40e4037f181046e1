import { POSITION_GUIDES } from '@/constants/routines';
import { getStepDurationSec, type Routine, type RoutineStep } from './routine';

/** Where a position in the video falls among a routine's steps. */
export interface TimelinePoint {
  step: RoutineStep;
  stepIndex: number;
  period: 'ready' | 'move';
  /** Whole seconds until the period ends. */
  remainingSec: number;
  /** From 0 to 1. */
  stepProgress: number;
  /** Set when the step's position differs from that of the step before it. */
  setup: string | null;
}

export function getTimelinePoint({ id, steps }: Routine, positionSec: number): TimelinePoint {
  const stepIndex = steps.findLastIndex(({ startSec }) => startSec <= positionSec);
  const step = steps[stepIndex];
  if (!step) throw new RangeError(`Routine ${id} has no step at positionSec ${positionSec}`);
  const stepDurationSec = getStepDurationSec(step);
  const elapsedSec = Math.min(positionSec - step.startSec, stepDurationSec);
  const period = elapsedSec < step.readySec ? 'ready' : 'move';
  return {
    step,
    stepIndex,
    period,
    remainingSec: Math.ceil((period === 'ready' ? step.readySec : stepDurationSec) - elapsedSec),
    stepProgress: elapsedSec / stepDurationSec,
    setup: steps[stepIndex - 1]?.position === step.position ? null : POSITION_GUIDES[step.position].setup,
  };
}

/** Rounds to the nearest minute. Returns `null` where that is 0, so that an entry has no duration. */
export function toLoggedMinutes(playedSec: number): number | null {
  return Math.round(playedSec / 60) || null;
}
