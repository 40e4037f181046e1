import { AREA_LABELS, TRIGGER_LABELS } from '@/constants/labels';
import { MAX_LEVEL } from '@/constants/limits';
import type { Trigger } from '@/constants/vocabulary';
import { isSameYear, type Day } from '../dates/days';
import type { AreaMark } from '../field-schemas';
import type { Flare } from '../flares/flare';
import type { DateFormatter } from './date-formatter';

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

/** The triggers of `flare`, or its intensity if it has none. */
export function describeFlare(flare: Flare): string {
  return describeTriggers(flare.triggers, flare.otherTrigger) || `Intensity ${flare.intensity} of ${MAX_LEVEL}`;
}

/** Tuesday 14 September, or 14 September 2019 when `day` is not in the year of `today`. */
export function describeLongDay(day: Day, today: Day, formatter: DateFormatter): string {
  return isSameYear(day, today) ? formatter.formatLongDay(day) : formatter.formatLongDate(day);
}
