import type { HoursFormat } from '@/constants/vocabulary';

/** Rounds to one decimal place and drops a trailing `.0`. */
export function formatDecimal(value: number): string {
  return String(Math.round(value * 10) / 10);
}

export function formatInteger(value: number): string {
  return value.toLocaleString('en-US');
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

export function formatHours(hours: number, hoursFormat: HoursFormat): string {
  if (hoursFormat === 'decimal') return `${formatDecimal(hours)} h`;
  const totalMinutes = Math.round(hours * 60);
  const wholeHours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (minutes === 0) return `${wholeHours} h`;
  return wholeHours === 0 ? `${minutes} min` : `${wholeHours} h ${minutes} min`;
}

/**
 * Parses a typed number with a decimal point or comma. Returns `null` for blank `text`, and `NaN`
 * for anything else, including `1,000`, whose separator could mean thousands or decimals.
 */
export function parseTypedNumber(text: string): number | null {
  const trimmedText = text.trim();
  if (trimmedText === '') return null;
  return /^\d*[.,]?\d{0,2}$/.test(trimmedText) ? Number(trimmedText.replace(',', '.')) : NaN;
}
