import { AREA_LABELS } from '@/constants/labels';
import { joinDetails } from '@/data/format/descriptions';
import type { Garment } from '@/data/garments/garment';
import type { Option } from '../form/option-sheet';

export function describeGarment(garment: Garment): string {
  return joinDetails([AREA_LABELS[garment.area], garment.compressionClass]);
}

export function toGarmentOption(garment: Garment): Option<string> {
  return { value: garment.id, label: garment.name, subtitle: describeGarment(garment) };
}
