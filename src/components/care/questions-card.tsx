import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_QUESTION_COUNT, MAX_SHORT_TEXT_LENGTH } from '@/constants/limits';
import { SPACING } from '@/constants/theme';
import { FieldError } from '../form/field-error';
import { TextField } from '../form/text-field';
import { useField } from '../form/use-field';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { IconButton } from '../ui/icon-button';
import { Text } from '../ui/text';

export function QuestionsCard(): ReactNode {
  const { value: questions, setValue: setQuestions, error } = useField<string[]>('questions');
  const [addedIndex, setAddedIndex] = useState<number | null>(null);

  function addQuestion(): void {
    setAddedIndex(questions.length);
    setQuestions([...questions, '']);
  }

  return (
    <Card title="Questions to ask" subtitle="They go on the first page of your report.">
      {questions.map((question, index) => (
        <View key={index} style={styles.row}>
          <View style={styles.field}>
            <TextField
              label={`Question ${index + 1}`}
              isLabelHidden
              multiline
              submitBehavior="blurAndSubmit"
              returnKeyType="done"
              autoFocus={index === addedIndex}
              placeholder="What would you like to ask?"
              characterLimit={MAX_SHORT_TEXT_LENGTH}
              value={question}
              onChangeText={(text) =>
                setQuestions(questions.map((other, otherIndex) => (otherIndex === index ? text : other)))
              }
            />
          </View>
          <IconButton
            icon={X}
            label={`Remove question ${index + 1}`}
            variant="text"
            onPress={() => setQuestions(questions.filter((_other, otherIndex) => otherIndex !== index))}
          />
        </View>
      ))}
      <FieldError message={error} />
      {questions.length < MAX_QUESTION_COUNT ? (
        <Button label="Add a question" icon={Plus} variant="tinted" tone="care" isCompact onPress={addQuestion} />
      ) : (
        <Text variant="secondary">An appointment holds up to {MAX_QUESTION_COUNT} questions.</Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.sm },
  field: { flex: 1 },
});
