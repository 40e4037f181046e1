import { compactDatabase, deleteAllRecords } from '@/data/backup/delete-all-records';
import { useAction, type Action } from '../actions';
import { useDatabase } from '../database';
import { runIndependentSteps } from '../independent-steps';
import { useServices } from '../services';
import { useShowToast } from '../toast';

const DELETE_FAILED_MESSAGE = 'Nothing was deleted. Check that your phone has free space, then try again.';
const FILES_REMAIN_MESSAGE = 'Your entries are deleted, but some files are still on this phone. Please try again.';

/** Calls `onDeleted` only once the files are gone too, so that a partial failure can be retried. */
export function useDeleteAllData(onDeleted: () => void): Action<[]> {
  const { crashReporter, databaseStorage, downloadStorage, fileStorage } = useServices();
  const database = useDatabase();
  const showToast = useShowToast();

  return useAction(async () => {
    await database.write(deleteAllRecords);
    const areFilesDeleted = await runIndependentSteps(crashReporter, [
      () => fileStorage.deleteExports(),
      () => downloadStorage.deleteAllFiles(),
      () => databaseStorage.deleteArchivedDatabases(),
      () => database.read(compactDatabase),
    ]);
    if (!areFilesDeleted) return showToast({ message: FILES_REMAIN_MESSAGE, isError: true });
    onDeleted();
    showToast({ message: 'All your data is deleted' });
  }, DELETE_FAILED_MESSAGE);
}
