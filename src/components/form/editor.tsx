import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { FormProvider, useForm, useFormState, type FieldValues } from 'react-hook-form';
import { Header } from '../ui/header';
import { Screen } from '../ui/screen';
import { useCloseScreen } from '../ui/use-close-screen';
import { useDisabledBackGesture } from '../ui/use-disabled-back-gesture';
import { DeleteButton, type Deletion } from './delete-button';
import { SaveButton } from './save-button';
import { useDiscardGuard } from './use-discard-guard';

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
  /** Present for a stored record. */
  deletion?: Deletion;
  /** The fields, which bind to the draft through `useField`. */
  children: ReactNode;
}

type Outcome = 'saved' | 'deleted';

/** Holds the form apart from the screen, which therefore does not re-render with the form's state. */
function DraftProvider({ initialDraft, children }: { initialDraft: FieldValues; children: ReactNode }): ReactNode {
  const form = useForm({ defaultValues: initialDraft, shouldFocusError: false });
  return <FormProvider {...form}>{children}</FormProvider>;
}

/** Asks before unsaved changes are discarded, and leaves the screen once `outcome` is set. */
function ExitGuard({ outcome, onSaved }: { outcome: Outcome | null; onSaved?: () => void }): ReactNode {
  const closeScreen = useCloseScreen();
  const isFocused = useIsFocused();
  const hasUnsavedInput = useFormState().isDirty && outcome === null;
  useDiscardGuard(hasUnsavedInput);
  // iOS would finish a downward swipe and bring the editor back before the guard could ask.
  useDisabledBackGesture(hasUnsavedInput);

  // Navigating from an effect lets the discard guard see the outcome first.
  const leaveScreen = useEffectEvent(() => (outcome === 'saved' && onSaved ? onSaved() : closeScreen()));
  useEffect(() => {
    if (outcome && isFocused) leaveScreen();
  }, [outcome, isFocused]);
  return null;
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
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  const isFinished = outcome !== null;
  return (
    <DraftProvider initialDraft={initialDraft}>
      <ExitGuard outcome={outcome} onSaved={onSaved} />
      <Screen
        header={<Header leading="close" title={title} subtitle={subtitle} />}
        footer={
          <SaveButton label={saveLabel} isFinished={isFinished} onSave={onSave} onSaved={() => setOutcome('saved')} />
        }
      >
        {children}
        {deletion && (
          <DeleteButton deletion={deletion} isFinished={isFinished} onDeleted={() => setOutcome('deleted')} />
        )}
      </Screen>
    </DraftProvider>
  );
}
