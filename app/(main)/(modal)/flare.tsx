import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { FlareFields } from '@/components/flare/flare-fields';
import { Editor, ENTRY_DELETION_MESSAGE } from '@/components/form/editor';
import { EditorLoader } from '@/components/form/editor-loader';
import { useFlareEditor, type FlareParams } from '@/store/flares';

export default function FlareScreen(): ReactNode {
  const { query, save, remove } = useFlareEditor(useLocalSearchParams<FlareParams>());
  return (
    <EditorLoader title="Flare" query={query}>
      {({ draft, isStored }) => (
        <Editor
          title="Flare"
          initialDraft={draft}
          saveLabel="Save flare"
          onSave={save}
          onSaved={() => router.dismissTo('/history')}
          deletion={
            isStored ? { noun: 'flare', message: ENTRY_DELETION_MESSAGE, onDelete: () => remove(draft.id) } : undefined
          }
        >
          <FlareFields />
        </Editor>
      )}
    </EditorLoader>
  );
}
