import { createDateFormatter, type DateFormatter } from '@/data/format/date-formatter';
import { formatHours } from '@/data/format/numbers';
import { defineStore } from './define-store';
import { useSettings } from './settings';

const useFormatterStore = defineStore<DateFormatter>((services) => () => createDateFormatter(services.locale));

export function useDateFormatter(): DateFormatter {
  return useFormatterStore((formatter) => formatter);
}

/** Returns a function that formats hours as the "Show hours as" setting says. */
export function useHoursFormatter(): (hours: number) => string {
  const { hoursFormat } = useSettings();
  return (hours) => formatHours(hours, hoursFormat);
}
