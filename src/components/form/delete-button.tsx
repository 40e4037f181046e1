import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useAction } from '@/store/actions';
import { useConfirm } from '@/store/confirmation';
import { Button } from '../ui/button';

export interface Deletion {
  /** Completes "Delete this …?". */
  noun: string;
  message: string;
  onDelete: () => Promise<unknown>;
}

interface DeleteButtonProps {
  deletion: Deletion;
  /** Set while the editor is closing, when a press must do nothing. */
  isFinished: boolean;
  onDeleted: () => void;
}

export function DeleteButton({
  deletion: { noun, message, onDelete },
  isFinished,
  onDeleted,
}: DeleteButtonProps): ReactNode {
  const confirm = useConfirm();
  const deleting = useAction(async () => {
    if (isFinished) return;
    if (!(await confirm({ title: `Delete this ${noun}?`, message, confirmLabel: 'Delete', isDestructive: true })))
      return;
    await onDelete();
    onDeleted();
  }, 'That wasn’t deleted. Please try again.');
  return <Button label={`Delete ${noun}`} variant="text" tone="danger" icon={Trash} onPress={deleting.run} />;
}
