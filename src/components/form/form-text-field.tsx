import type { ReactNode } from 'react';
import { MAX_NOTE_LENGTH } from '@/constants/limits';
import { Card } from '../ui/card';
import { TextField, type TextFieldProps } from './text-field';
import { useField } from './use-field';

/** A `TextField` bound to the string field `name` of the editor's draft. */
export function FormTextField({ name, ...props }: Omit<TextFieldProps, 'value'> & { name: string }): ReactNode {
  const field = useField<string>(name);
  return <TextField value={field.value} onChangeText={field.setValue} error={field.error} {...props} />;
}

export function NoteCard({ placeholder }: { placeholder: string }): ReactNode {
  return (
    <Card>
      <FormTextField name="note" label="Note" placeholder={placeholder} characterLimit={MAX_NOTE_LENGTH} isTall />
    </Card>
  );
}
