import { createFakePickedFile } from '../stand-ins/fake-file-storage';
import { FOUR_MONTHS_JSON } from './backups';
import type { FakeServices } from './fake-services';
import { openLastOnboardingStep, pressButton, typeText } from './user-actions';

/** From Settings, goes as far as the question whether the file was saved. Returns the shared text. */
export async function shareExport({ fileStorage, shareSheet }: FakeServices) {
  await pressButton(/^Export all data/);
  await pressButton('Save or send the file');
  return fileStorage.exportedFiles.get(shareSheet.sharedUris.at(-1)!)!;
}

/** From a screen that offers a restore, goes as far as the preview or the refusal. */
export async function chooseBackup({ fileStorage }: FakeServices, content: string | Uint8Array) {
  fileStorage.pickedFile = createFakePickedFile(content);
  await pressButton('Restore from a backup');
  await pressButton('Choose a file');
}

/** From Settings, types the confirmation and deletes everything. */
export async function deleteAllData() {
  await pressButton('Delete all data');
  await typeText('Type DELETE to confirm', 'DELETE');
  await pressButton('Delete everything');
}

/** From the recovery screen, restores the four-month backup and completes the onboarding that follows. */
export async function restoreAndOnboard(services: FakeServices) {
  await chooseBackup(services, FOUR_MONTHS_JSON);
  await pressButton('Restore');
  await openLastOnboardingStep();
  await pressButton('Not now');
}
