import type { Day } from '../dates/days';
import type { Flare } from './flare';
import type { FlareInput } from './flare-repository';

export interface FlareDraft extends Omit<FlareInput, 'otherTrigger'> {
  otherTrigger: string;
  /** A care step that is not on the checklist. */
  typedCareStep: string;
}

export function createFlareDraft(id: string, startDate: Day): FlareDraft {
  return {
    id,
    startDate,
    endDate: null,
    intensity: null,
    areas: [],
    triggers: [],
    otherTrigger: '',
    careSteps: [],
    typedCareStep: '',
    note: '',
  };
}

export function toFlareDraft({ updatedAt, ...flare }: Flare): FlareDraft {
  return { ...flare, otherTrigger: flare.otherTrigger ?? '', typedCareStep: '' };
}

export function toFlareInput({ typedCareStep, ...draft }: FlareDraft): FlareInput {
  return {
    ...draft,
    otherTrigger: draft.triggers.includes('other') ? draft.otherTrigger.trim() : null,
    careSteps: [...new Set([...draft.careSteps, typedCareStep.trim()])].filter(Boolean),
  };
}
