import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { SUGGESTED_CARE_STEPS } from '@/constants/labels';
import { MAX_SHORT_TEXT_LENGTH } from '@/constants/limits';
import { FieldError } from '../form/field-error';
import { FormTextField } from '../form/form-text-field';
import { toggleItem } from '../form/toggle-item';
import { useField } from '../form/use-field';
import { Card } from '../ui/card';
import { CheckboxRow } from '../ui/choice-row';

export function CareStepsCard(): ReactNode {
  const field = useField<string[]>('careSteps');
  // A step that was typed earlier joins the checklist, and stays on it when unchecked.
  const [steps] = useState(() => [...new Set([...SUGGESTED_CARE_STEPS, ...field.value])]);
  return (
    <Card title="What you’ve tried">
      <View>
        {steps.map((step) => (
          <CheckboxRow
            key={step}
            label={step}
            isSelected={field.value.includes(step)}
            onPress={() => field.setValue(toggleItem(field.value, step, steps))}
          />
        ))}
      </View>
      <FormTextField
        name="typedCareStep"
        label="Something else you tried"
        isLabelHidden
        placeholder="Something else"
        characterLimit={MAX_SHORT_TEXT_LENGTH}
      />
      <FieldError message={field.error} />
    </Card>
  );
}
