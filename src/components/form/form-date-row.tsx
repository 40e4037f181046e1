import type { ComponentProps, ReactNode } from 'react';
import type { Day } from '@/data/dates/days';
import { DateRow } from './date-time-rows';
import { useField } from './use-field';

type FormDateRowProps = Omit<ComponentProps<typeof DateRow>, 'value' | 'onChange' | 'onClear' | 'error'> & {
  name: string;
  isClearable?: boolean;
};

/** A `DateRow` bound to the field `name` of the editor's draft. */
export function FormDateRow({ name, isClearable, ...props }: FormDateRowProps): ReactNode {
  const field = useField<Day | null>(name);
  const onClear = isClearable ? () => field.setValue(null) : undefined;
  return <DateRow value={field.value} onChange={field.setValue} onClear={onClear} error={field.error} {...props} />;
}
