import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Editor } from '@/components/form/editor';
import { EditorLoader } from '@/components/form/editor-loader';
import { GarmentFields } from '@/components/garments/garment-fields';
import { useGarmentEditor } from '@/store/garments';

const DELETION_MESSAGE = 'Your entries keep its name. To keep its days worn and comfort too, retire it instead.';

export default function GarmentScreen(): ReactNode {
  const { query, save, remove } = useGarmentEditor(useLocalSearchParams<{ id?: string }>().id);
  return (
    <EditorLoader title="Garment" query={query}>
      {({ draft, isStored }) => (
        <Editor
          title="Garment"
          subtitle={isStored ? undefined : 'For the wear timer'}
          initialDraft={draft}
          saveLabel="Save garment"
          onSave={save}
          deletion={
            isStored ? { noun: 'garment', message: DELETION_MESSAGE, onDelete: () => remove(draft.id) } : undefined
          }
        >
          <GarmentFields isStored={isStored} />
        </Editor>
      )}
    </EditorLoader>
  );
}
