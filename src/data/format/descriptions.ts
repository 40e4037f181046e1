import { AREA_LABELS, TRIGGER_LABELS } from '@/constants/labels';
import type { Trigger } from '@/constants/vocabulary';
import type { AreaMark } from '../field-schemas';

/** Joins the present `parts` with a middle dot. */
export function joinDetails(parts: readonly (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Calves, both · Ankles, left */
export function describeAreas(areas: readonly AreaMark[]): string {
  return joinDetails(areas.map(({ area, side }) => `${AREA_LABELS[area]}, ${side}`));
}

/** Heat, standing, New shoes. `otherTrigger` is the user's text and keeps its case. */
export function describeTriggers(triggers: readonly Trigger[], otherTrigger: string | null = null): string {
  return triggers
    .map((trigger, index) => {
      if (trigger === 'other' && otherTrigger) return otherTrigger;
      return index === 0 ? TRIGGER_LABELS[trigger] : TRIGGER_LABELS[trigger].toLowerCase();
    })
    .join(', ');
}
