import { useController } from 'react-hook-form';

interface Field<Value> {
  value: Value;
  setValue: (value: Value) => void;
  error: string | undefined;
}

/** Binds a component to the field `name` of the enclosing editor's draft. Other fields do not re-render it. */
export function useField<Value>(name: string): Field<Value> {
  const { field, fieldState } = useController({ name });
  return { value: field.value as Value, setValue: field.onChange, error: fieldState.error?.message };
}
