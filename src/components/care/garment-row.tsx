import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_SHORT_TEXT_LENGTH } from '@/constants/limits';
import { SPACING } from '@/constants/theme';
import type { Area } from '@/constants/vocabulary';
import type { Garment } from '@/data/garments/garment';
import { OptionSheet } from '../form/option-sheet';
import { PickerRow } from '../form/picker-row';
import { TextField } from '../form/text-field';
import { useField } from '../form/use-field';
import { toGarmentOption } from '../garments/garment-option';

/** No garment has an empty id. */
const TYPED_NAME_OPTION = { value: '', label: 'Another garment', subtitle: 'Type its name' };

/** Offers the saved `garments`, and takes a typed name for any other. */
export function GarmentRow({ garments }: { garments: Garment[] }): ReactNode {
  const name = useField<string>('garment');
  const garmentId = useField<string | null>('garmentId');
  const area = useField<Area | null>('area');
  const [isOpen, setIsOpen] = useState(false);
  const hasPicker = garments.length > 0 || garmentId.value !== null;

  function chooseGarment(id: string): void {
    if (id === (garmentId.value ?? TYPED_NAME_OPTION.value)) return;
    const garment = garments.find((candidate) => candidate.id === id);
    garmentId.setValue(garment?.id ?? null);
    name.setValue(garment?.name ?? '');
    if (garment) area.setValue(garment.area);
  }

  return (
    <View>
      {hasPicker && (
        <PickerRow
          label="Garment"
          valueLabel={garmentId.value === null ? TYPED_NAME_OPTION.label : name.value}
          icon={ChevronDown}
          onPress={() => setIsOpen(true)}
        />
      )}
      {garmentId.value === null && (
        <View style={[styles.nameField, !hasPicker && styles.firstNameField]}>
          <TextField
            label="Garment name"
            isLabelHidden={hasPicker}
            placeholder="Such as tights"
            characterLimit={MAX_SHORT_TEXT_LENGTH}
            value={name.value}
            onChangeText={name.setValue}
            error={name.error}
          />
        </View>
      )}
      {isOpen && (
        <OptionSheet
          title="Garment"
          options={[...garments.map(toGarmentOption), TYPED_NAME_OPTION]}
          value={garmentId.value ?? TYPED_NAME_OPTION.value}
          onChange={chooseGarment}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  nameField: { paddingBottom: SPACING.md },
  firstNameField: { paddingTop: SPACING.md },
});
