import { useEffect, type ReactNode } from 'react';
import { useFormContext, useFormState, type FieldValues } from 'react-hook-form';
import { RECORD_ERROR_KEY, ValidationError } from '@/data/validation';
import { useAction } from '@/store/actions';
import { useServices } from '@/store/services';
import { Button } from '../ui/button';
import { FieldError } from './field-error';

const DRAFT_SAVE_FAILED_MESSAGE =
  'That didn’t save. Your changes are still here. Check your phone’s free space and try again.';

interface SaveButtonProps<Draft> {
  label: string;
  /** Set while the editor is closing, when a press must do nothing. */
  isFinished: boolean;
  onSave: (draft: Draft) => Promise<unknown>;
  onSaved: () => void;
}

/** Shows a message that belongs to no single field, until the draft changes. */
function RecordError(): ReactNode {
  const { subscribe, clearErrors } = useFormContext();
  const message = useFormState().errors.root?.message;
  useEffect(() => {
    if (message) return subscribe({ formState: { values: true }, callback: () => clearErrors(RECORD_ERROR_KEY) });
  }, [message, subscribe, clearErrors]);
  return <FieldError message={message} />;
}

/** Saves the enclosing editor's draft, and hands the messages of a `ValidationError` to their fields. */
export function SaveButton<Draft extends FieldValues>({
  label,
  isFinished,
  onSave,
  onSaved,
}: SaveButtonProps<Draft>): ReactNode {
  const { haptics } = useServices();
  const { handleSubmit, setError, clearErrors } = useFormContext();

  async function saveDraft(draft: FieldValues): Promise<void> {
    try {
      await onSave(draft as Draft);
    } catch (error) {
      if (!(error instanceof ValidationError)) throw error;
      for (const [name, message] of Object.entries(error.fieldErrors)) setError(name, { message });
      return;
    }
    haptics.playSuccess();
    onSaved();
  }

  const saving = useAction(async () => {
    if (isFinished) return;
    clearErrors();
    await handleSubmit(saveDraft)();
  }, DRAFT_SAVE_FAILED_MESSAGE);

  return (
    <>
      <RecordError />
      <Button label={label} onPress={saving.run} />
    </>
  );
}
