import { useState, type ReactNode } from 'react';
import { DeletionSummary } from '@/components/backup/deletion-summary';
import { ExportOffer } from '@/components/backup/export-offer';
import { TextField } from '@/components/form/text-field';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { useCloseScreen } from '@/components/ui/use-close-screen';
import { DELETE_CONFIRMATION_WORD } from '@/constants/backup';
import { useDeleteAllData } from '@/store/backup/delete-all';

export default function DeleteDataScreen(): ReactNode {
  const deletion = useDeleteAllData(useCloseScreen());
  const [typedText, setTypedText] = useState('');
  const [error, setError] = useState<string>();

  function changeText(text: string): void {
    setTypedText(text);
    setError(undefined);
  }

  function submitDeletion(): void {
    if (typedText.trim() === DELETE_CONFIRMATION_WORD) deletion.run();
    else setError(`To go ahead, type ${DELETE_CONFIRMATION_WORD} in capital letters.`);
  }

  return (
    <Screen
      header={<Header title="Delete all data" />}
      footer={
        <Button label="Delete everything" tone="danger" isPending={deletion.isPending} onPress={submitDeletion} />
      }
    >
      <ExportOffer />
      <DeletionSummary />
      <Card>
        <TextField
          label={`Type ${DELETE_CONFIRMATION_WORD} to confirm`}
          value={typedText}
          onChangeText={changeText}
          error={error}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="done"
        />
      </Card>
    </Screen>
  );
}
