import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { CheckInFields } from '@/components/check-in/check-in-fields';
import { Editor, ENTRY_DELETION_MESSAGE } from '@/components/form/editor';
import { EditorLoader } from '@/components/form/editor-loader';
import { describeLongDay } from '@/data/format/descriptions';
import { useCheckInEditor } from '@/store/check-ins';
import { useDateFormatter } from '@/store/formatting';
import { useToday } from '@/store/now';

export default function CheckInScreen(): ReactNode {
  const today = useToday();
  const formatter = useDateFormatter();
  const { query, save, remove } = useCheckInEditor(useLocalSearchParams<{ day?: string }>().day);
  return (
    <EditorLoader title="Check-in" query={query}>
      {({ day, storedId, draft }) => (
        <Editor
          title="Check-in"
          subtitle={describeLongDay(day, today, formatter)}
          initialDraft={draft}
          saveLabel="Save check-in"
          onSave={(editedDraft) => save({ day, storedId, draft }, editedDraft)}
          deletion={
            storedId
              ? { noun: 'check-in', message: ENTRY_DELETION_MESSAGE, onDelete: () => remove(storedId) }
              : undefined
          }
        >
          <CheckInFields isToday={day === today} />
        </Editor>
      )}
    </EditorLoader>
  );
}
