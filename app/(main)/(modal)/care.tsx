import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { CareFields } from '@/components/care/care-fields';
import { Editor, ENTRY_DELETION_MESSAGE } from '@/components/form/editor';
import { EditorLoader } from '@/components/form/editor-loader';
import { useCareEditor, type CareParams } from '@/store/care';

export default function CareScreen(): ReactNode {
  const params = useLocalSearchParams<CareParams>();
  const { query, save, remove } = useCareEditor(params);
  return (
    <EditorLoader title={params.id ? 'Edit care' : 'Add care'} query={query}>
      {({ draft, isStored, garments }) => (
        <Editor
          title={isStored ? 'Edit care' : 'Add care'}
          initialDraft={draft}
          saveLabel="Save"
          onSave={(editedDraft) => save(draft, editedDraft)}
          deletion={
            isStored ? { noun: 'entry', message: ENTRY_DELETION_MESSAGE, onDelete: () => remove(draft.id) } : undefined
          }
        >
          <CareFields entryId={draft.id} garments={garments} />
        </Editor>
      )}
    </EditorLoader>
  );
}
