import { DEFAULT_GARMENT_REPLACEMENT_MONTHS } from '@/constants/limits';
import type { Day } from '../dates/days';
import { parseTypedNumber } from '../format/numbers';
import type { Garment } from './garment';
import type { GarmentInput } from './garment-repository';

export interface GarmentDraft extends Omit<GarmentInput, 'compressionClass' | 'replacementMonths'> {
  compressionClass: string;
  replacementMonths: string;
}

export function createGarmentDraft(id: string, today: Day): GarmentDraft {
  return {
    id,
    name: '',
    area: null,
    compressionClass: '',
    firstWornOn: today,
    replacementMonths: String(DEFAULT_GARMENT_REPLACEMENT_MONTHS),
    retired: false,
    dismissedDueDate: null,
  };
}

export function toGarmentDraft(garment: Garment): GarmentDraft {
  return {
    ...garment,
    compressionClass: garment.compressionClass ?? '',
    replacementMonths: String(garment.replacementMonths),
  };
}

export function toGarmentInput(draft: GarmentDraft): GarmentInput {
  return {
    ...draft,
    name: draft.name.trim(),
    compressionClass: draft.compressionClass.trim() || null,
    replacementMonths: parseTypedNumber(draft.replacementMonths),
  };
}
