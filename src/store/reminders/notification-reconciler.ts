import type { Notifier, PermissionStatus } from '@/api/device/notifier';
import { NOTIFIER_TIMEOUT_MS } from '@/constants/reminders';
import type { Database } from '@/data/database/database';
import { readClock, type Clock } from '@/data/dates/local-time';
import { planNotifications, type PlannedNotification } from '@/data/reminders/notification-plan';
import { getReminderSources } from '@/data/reminders/reminder-repository';
import { createTaskQueue } from '@/data/task-queue';
import { rejectAfterTimeout } from '../timeout';

/** After a `write`, the phone is consulted only if the plan has changed. After a `refresh`, it always is. */
export type ReconcileCause = 'write' | 'refresh';

interface ReconcilerOptions {
  notifier: Notifier;
  clock: Clock;
  onPermissionStatus: (status: PermissionStatus) => void;
}

type ReconcileSchedule = (database: Database, cause: ReconcileCause) => Promise<void>;

function applyNotifierTimeout<Result>(call: Promise<Result>): Promise<Result> {
  return rejectAfterTimeout(call, NOTIFIER_TIMEOUT_MS);
}

/** Returns the function that makes the phone's schedule match the database. Its calls run one at a time. */
export function createNotificationReconciler({
  notifier,
  clock,
  onPermissionStatus,
}: ReconcilerOptions): ReconcileSchedule {
  const enqueueTask = createTaskQueue();
  let appliedPlanKey: string | null = null;
  let scheduledTimeZone: string | null = null;

  async function scheduleMissingNotifications(
    plan: PlannedNotification[],
    scheduledIds: string[],
    timeZone: string,
  ): Promise<void> {
    // Android still lists a notification whose alarm a force stop removed, or whose alarm is in the previous
    // time zone. The first run of a launch and the first in a new zone therefore schedule everything again.
    const missingNotifications =
      timeZone === scheduledTimeZone ? plan.filter(({ id }) => !scheduledIds.includes(id)) : plan;
    const results = await Promise.allSettled(
      missingNotifications.map((notification) => applyNotifierTimeout(notifier.scheduleReminder(notification))),
    );
    const failure = results.find((result) => result.status === 'rejected');
    if (failure) throw failure.reason;
    scheduledTimeZone = timeZone;
  }

  async function reconcileSchedule(database: Database, cause: ReconcileCause): Promise<void> {
    const sources = await database.read((sql) => getReminderSources(sql, readClock(clock).today));
    const now = readClock(clock);
    const { notifications } = planNotifications(sources, now);
    const plannedIds = notifications.map(({ id }) => id);
    const hasReminders = sources.reminders.length > 0;
    const planKey = JSON.stringify([hasReminders, now.timeZone, plannedIds]);
    if (cause === 'write' && planKey === appliedPlanKey) return;
    appliedPlanKey = null;

    const scheduledIds = await applyNotifierTimeout(notifier.listScheduledIds());
    const staleIds = scheduledIds.filter((id) => !plannedIds.includes(id));
    // Cancelling comes first, so that the schedule is within its limit at every moment.
    if (staleIds.length > 0) await applyNotifierTimeout(notifier.cancelNotifications(staleIds));
    if (!hasReminders) await applyNotifierTimeout(notifier.dismissDeliveredNotifications());

    const permissionStatus = await applyNotifierTimeout(notifier.getPermissionStatus());
    onPermissionStatus(permissionStatus);
    if (permissionStatus === 'granted') await scheduleMissingNotifications(notifications, scheduledIds, now.timeZone);
    appliedPlanKey = planKey;
  }

  return (database, cause) => enqueueTask(() => reconcileSchedule(database, cause));
}
