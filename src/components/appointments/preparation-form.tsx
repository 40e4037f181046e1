import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_SHORT_TEXT_LENGTH } from '@/constants/limits';
import { SIZES, SPACING } from '@/constants/theme';
import { TextField } from '../form/text-field';
import { useDiscardGuard } from '../form/use-discard-guard';
import { Button } from '../ui/button';
import { IconButton } from '../ui/icon-button';
import { useAddQuestion } from './use-add-question';

function openReport(): void {
  router.navigate({ pathname: '/report', params: { preset: 'since-last-visit' } });
}

/** The field for a new question, and the way to the report. A typed question is added before the report opens. */
export function PreparationForm(): ReactNode {
  const [text, setText] = useState('');
  const question = text.trim();
  const addition = useAddQuestion(() => setText(''));
  const additionBeforeReport = useAddQuestion(() => {
    setText('');
    openReport();
  });
  useDiscardGuard(question !== '');

  function submitQuestion(): void {
    if (question) addition.run(question);
  }

  return (
    <>
      <View style={styles.row}>
        <View style={styles.field}>
          <TextField
            label="New question"
            isLabelHidden
            placeholder="Add a question"
            returnKeyType="done"
            characterLimit={MAX_SHORT_TEXT_LENGTH}
            value={text}
            onChangeText={setText}
            onSubmitEditing={submitQuestion}
          />
        </View>
        <IconButton
          icon={Plus}
          label="Add this question"
          variant="tinted"
          tone="care"
          size={SIZES.touchTarget + SPACING.xs}
          disabled={!question}
          onPress={submitQuestion}
        />
      </View>
      <Button
        label="Prepare a report"
        icon={FileText}
        variant="text"
        isCompact
        onPress={() => (question ? additionBeforeReport.run(question) : openReport())}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  field: { flex: 1 },
});
