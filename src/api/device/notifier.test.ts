import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { REMINDER_TYPES, SYMPTOMS, type ReminderType } from '@/constants/vocabulary';
import type { NotificationTrigger } from '@/data/reminders/notification-plan';
import { createExpoNotifier } from './notifier';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  PermissionStatus: { DENIED: 'denied' },
  SchedulableTriggerInputTypes: { DAILY: 'daily', WEEKLY: 'weekly', DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const HEALTH_TERM_PATTERN = new RegExp([...SYMPTOMS, 'flare', 'bruis', 'lipo?edema'].join('|'), 'i');

const expoMock = jest.mocked(Notifications);

beforeEach(() => jest.resetAllMocks());

async function scheduleRequest(trigger: NotificationTrigger, reminderType: ReminderType = 'checkin') {
  await createExpoNotifier().scheduleReminder({ id: 'notification-id', reminderType, time: '08:05', trigger });
  return expoMock.scheduleNotificationAsync.mock.calls[0][0];
}

function buildResponse(reminderType: string, date = 1) {
  const request = { identifier: 'notification-id', content: { data: { reminderType } } };
  return { notification: { date, request } } as unknown as Notifications.NotificationResponse;
}

function subscribeToTaps() {
  const listener = jest.fn();
  createExpoNotifier().subscribeToTaps(listener);
  return { listener, emitResponse: expoMock.addNotificationResponseReceivedListener.mock.calls[0][0] };
}

describe('scheduling', () => {
  test.each([
    ['Monday', 1, 2],
    ['Saturday', 6, 7],
    ['Sunday', 7, 1],
  ])('%s, ISO weekday %d, is passed as %d', async (_name, weekday, expected) => {
    const { trigger } = await scheduleRequest({ type: 'weekly', weekday });
    expect(trigger).toEqual({ type: 'weekly', weekday: expected, hour: 8, minute: 5, channelId: 'reminders' });
  });

  test('a daily notification has its id and time', async () => {
    expect(await scheduleRequest({ type: 'daily' })).toMatchObject({
      identifier: 'notification-id',
      trigger: { type: 'daily', hour: 8, minute: 5, channelId: 'reminders' },
    });
  });

  test('a dated notification has its instant', async () => {
    const instant = '2027-01-13T08:05:00.000Z';
    const { trigger } = await scheduleRequest({ type: 'date', day: '2027-01-13', instant });
    expect(trigger).toEqual({ type: 'date', date: new Date(instant), channelId: 'reminders' });
  });

  test.each(REMINDER_TYPES)('the data of %s holds only its reminder type', async (reminderType) => {
    const { content } = await scheduleRequest({ type: 'daily' }, reminderType);

    expect(content.data).toEqual({ reminderType });
  });

  test.each(REMINDER_TYPES)('the content of %s names no symptom and no condition', async (reminderType) => {
    const { content } = await scheduleRequest({ type: 'daily' }, reminderType);

    expect(JSON.stringify(content)).not.toMatch(HEALTH_TERM_PATTERN);
  });

  test('listScheduledIds returns the identifier of each scheduled request', async () => {
    expoMock.getAllScheduledNotificationsAsync.mockResolvedValue([{ identifier: 'a' }] as never);
    expect(await createExpoNotifier().listScheduledIds()).toEqual(['a']);
  });

  test('cancelNotifications cancels each id', async () => {
    await createExpoNotifier().cancelNotifications(['a', 'b']);
    expect(expoMock.cancelScheduledNotificationAsync.mock.calls).toEqual([['a'], ['b']]);
  });

  test('dismissDeliveredNotifications dismisses all of them', async () => {
    await createExpoNotifier().dismissDeliveredNotifications();
    expect(expoMock.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
  });

  test('a notification is shown while the app is open', async () => {
    createExpoNotifier();
    const behavior = await expoMock.setNotificationHandler.mock.calls[0][0]?.handleNotification({} as never);
    expect(behavior).toMatchObject({ shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true });
  });
});

describe('permission', () => {
  test.each([
    [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
    [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
    [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
    [{ status: 'denied', granted: true, canAskAgain: true }, 'denied'],
  ])('%j is %s', async (response, expected) => {
    expoMock.getPermissionsAsync.mockResolvedValue(response as never);
    expect(await createExpoNotifier().getPermissionStatus()).toBe(expected);
  });

  test('the channel is created before the request, on Android only', async () => {
    const calls: string[] = [];
    expoMock.setNotificationChannelAsync.mockImplementation(async (id) => {
      calls.push(id);
      return null;
    });
    expoMock.requestPermissionsAsync.mockImplementation(async () => {
      calls.push('request');
      return { granted: true } as never;
    });
    await createExpoNotifier().requestPermission();
    expect(calls).toEqual(Platform.OS === 'android' ? ['reminders', 'request'] : ['request']);
  });
});

describe('taps', () => {
  test('the tap that launched the app is reported on subscription', () => {
    expoMock.getLastNotificationResponse.mockReturnValue(buildResponse('elevation'));

    expect(subscribeToTaps().listener.mock.calls).toEqual([['elevation']]);
  });

  test('the tap that launched the app is cleared', () => {
    expoMock.getLastNotificationResponse.mockReturnValue(buildResponse('elevation'));

    subscribeToTaps();

    expect(expoMock.clearLastNotificationResponse).toHaveBeenCalled();
  });

  test('a tap that arrives both as the last response and as an event is reported once', () => {
    expoMock.getLastNotificationResponse.mockReturnValue(buildResponse('elevation'));
    const { listener, emitResponse } = subscribeToTaps();

    emitResponse(buildResponse('elevation'));

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('each firing of a repeating notification is reported', () => {
    const { listener, emitResponse } = subscribeToTaps();
    emitResponse(buildResponse('checkin', 1));
    emitResponse(buildResponse('checkin', 2));
    expect(listener).toHaveBeenCalledTimes(2);
  });

  test('an unknown reminder type is ignored', () => {
    const { listener, emitResponse } = subscribeToTaps();
    emitResponse(buildResponse('unknown'));
    expect(listener).not.toHaveBeenCalled();
  });
});
