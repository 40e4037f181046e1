/**
 * Applies the fields that differ between `initialDraft` and `editedDraft` to `storedDraft`. A notification
 * can open a second screen above an editor, and what is saved there must survive the editor's save.
 */
export function mergeDraft<Draft extends object>(initialDraft: Draft, editedDraft: Draft, storedDraft: Draft): Draft {
  const changedFields = Object.entries(editedDraft).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(initialDraft[name as keyof Draft]),
  );
  return { ...storedDraft, ...Object.fromEntries(changedFields) };
}
