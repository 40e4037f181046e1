import { AREAS, type Area, type BodySide, type Side } from '@/constants/vocabulary';
import type { AreaMark } from '../field-schemas';

export function getMarkedSide(marks: readonly AreaMark[], area: Area): Side | null {
  return marks.find((mark) => mark.area === area)?.side ?? null;
}

export function isSideMarked(marks: readonly AreaMark[], area: Area, side: BodySide): boolean {
  const markedSide = getMarkedSide(marks, area);
  return markedSide === side || markedSide === 'both';
}

/** A `null` side removes the mark. The result is in the order of `AREAS`. */
export function setMarkedSide(marks: readonly AreaMark[], area: Area, side: Side | null): AreaMark[] {
  return AREAS.flatMap((candidate) => {
    const candidateSide = candidate === area ? side : getMarkedSide(marks, candidate);
    return candidateSide ? [{ area: candidate, side: candidateSide }] : [];
  });
}

/** Applies a tap on the body map: an unmarked area becomes "both", and after that each tap toggles its own side. */
export function toggleMarkedSide(marks: readonly AreaMark[], area: Area, tappedSide: BodySide): AreaMark[] {
  const markedSide = getMarkedSide(marks, area);
  if (markedSide === tappedSide) return setMarkedSide(marks, area, null);
  if (markedSide === 'both') return setMarkedSide(marks, area, tappedSide === 'left' ? 'right' : 'left');
  return setMarkedSide(marks, area, 'both');
}
