import { useIsFocused } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import {
  FormProvider,
  useForm,
  useFormContext,
  useFormState,
  type DefaultValues,
  type FieldValues,
} from 'react-hook-form';
import { RECORD_ERROR_KEY, ValidationError } from '@/data/validation';
import { useAction } from '@/store/actions';
import { useConfirm } from '@/store/confirmation';
import { useServices } from '@/store/services';
import { Button } from '../ui/button';
import { Header } from '../ui/header';
import { Screen } from '../ui/screen';
import { useCloseScreen } from '../ui/use-close-screen';
import { FieldError } from './field-error';
import { useDiscardGuard } from './use-discard-guard';

const DRAFT_SAVE_FAILED_MESSAGE =
  'That didn’t save. Your changes are still here. Check your phone’s free space and try again.';

export const ENTRY_DELETION_MESSAGE = 'It will also leave your trends and reports. This can’t be undone.';

interface EditorProps<Draft> {
  title: string;
  subtitle?: string;
  initialDraft: Draft;
  saveLabel: string;
  /** Rejects with a `ValidationError`, keyed by the draft's field names, to show messages beside fields. */
  onSave: (draft: Draft) => Promise<unknown>;
  /** Replaces closing the screen after a save. */
  onSaved?: () => void;
  /** Present for a stored record. `noun` completes "Delete this …?". */
  deletion?: { noun: string; message: string; onDelete: () => Promise<unknown> };
  /** The fields, which bind to the draft through `useField`. */
  children: ReactNode;
}

type Outcome = 'saved' | 'deleted';

/** Asks before unsaved changes are discarded, and leaves the screen once `outcome` is set. */
function ExitGuard({ outcome, onSaved }: { outcome: Outcome | null; onSaved?: () => void }): ReactNode {
  const closeScreen = useCloseScreen();
  const isFocused = useIsFocused();
  useDiscardGuard(useFormState().isDirty && outcome === null);

  // Navigating from an effect lets the discard guard see the outcome first.
  const leaveScreen = useEffectEvent(() => (outcome === 'saved' && onSaved ? onSaved() : closeScreen()));
  useEffect(() => {
    if (outcome && isFocused) leaveScreen();
  }, [outcome, isFocused]);
  return null;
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

/** The frame of every editor: it holds the draft, saves it once, and confirms discarding and deleting. */
export function Editor<Draft extends FieldValues>({
  title,
  subtitle,
  initialDraft,
  saveLabel,
  onSave,
  onSaved,
  deletion,
  children,
}: EditorProps<Draft>): ReactNode {
  const { haptics } = useServices();
  const confirm = useConfirm();
  const form = useForm<FieldValues>({
    defaultValues: initialDraft as DefaultValues<FieldValues>,
    shouldFocusError: false,
  });
  const [outcome, setOutcome] = useState<Outcome | null>(null);

  async function saveDraft(draft: FieldValues): Promise<void> {
    try {
      await onSave(draft as Draft);
    } catch (error) {
      if (!(error instanceof ValidationError)) throw error;
      for (const [name, message] of Object.entries(error.fieldErrors)) form.setError(name, { message });
      return;
    }
    haptics.playSuccess();
    setOutcome('saved');
  }

  const saving = useAction(async () => {
    if (outcome) return;
    form.clearErrors();
    await form.handleSubmit(saveDraft)();
  }, DRAFT_SAVE_FAILED_MESSAGE);

  const deleting = useAction(async () => {
    if (!deletion || outcome) return;
    const title = `Delete this ${deletion.noun}?`;
    if (!(await confirm({ title, message: deletion.message, confirmLabel: 'Delete', isDestructive: true }))) return;
    await deletion.onDelete();
    setOutcome('deleted');
  }, 'That wasn’t deleted. Please try again.');

  return (
    <FormProvider {...form}>
      <ExitGuard outcome={outcome} onSaved={onSaved} />
      <Screen
        header={<Header leading="close" title={title} subtitle={subtitle} />}
        footer={
          <>
            <RecordError />
            <Button label={saveLabel} onPress={saving.run} />
          </>
        }
      >
        {children}
        {deletion && (
          <Button label={`Delete ${deletion.noun}`} variant="text" tone="danger" icon={Trash} onPress={deleting.run} />
        )}
      </Screen>
    </FormProvider>
  );
}
