import { reminders } from '.';

const mockPhone = {
  scheduled: [] as { at: number; title: string }[],
  channels: new Map<string, string>(),
  status: -1,
  answer: 1,
  channelBlocked: false,
  fails: false,
};

jest.mock('react-native', () => ({ Linking: {} }));
jest.mock('@notifee/react-native', () => {
  const cancel = async () => void (mockPhone.scheduled = []);
  return {
    __esModule: true,
    AuthorizationStatus: { NOT_DETERMINED: -1, DENIED: 0, AUTHORIZED: 1 },
    TriggerType: { TIMESTAMP: 0 },
    default: {
      onBackgroundEvent: () => {},
      getNotificationSettings: async () => ({
        authorizationStatus: mockPhone.status,
      }),
      requestPermission: async () => ({
        authorizationStatus: (mockPhone.status = mockPhone.answer),
      }),
      isChannelBlocked: async () => mockPhone.channelBlocked,
      createChannel: async ({ id, name }: { id: string; name: string }) =>
        mockPhone.channels.set(id, name),
      cancelTriggerNotifications: cancel,
      cancelAllNotifications: cancel,
      async createTriggerNotification(
        { title, android }: { title: string; android: { channelId: string } },
        { timestamp }: { timestamp: number },
      ) {
        if (timestamp <= Date.now())
          throw new Error('date must be in the future');
        if (!mockPhone.channels.has(android.channelId))
          throw new Error('no channel');
        if (mockPhone.fails) throw new Error('The system refused');
        mockPhone.scheduled.push({ at: timestamp, title });
        jest.advanceTimersByTime(10);
      },
    },
  };
});

const at = (time: number, title = 'A bill is due') => ({
  at: time,
  title,
  body: '',
});
const times = () => mockPhone.scheduled.map(reminder => reminder.at);

beforeEach(() => {
  jest.useFakeTimers({ now: 1000 });
  Object.assign(mockPhone, {
    scheduled: [],
    status: -1,
    channelBlocked: false,
    fails: false,
  });
});

test('a new list replaces the old, without times that pass before their turn', async () => {
  await reminders.replaceAll([at(9000)], 'Bills');
  await reminders.replaceAll(
    [at(5000), at(500), at(1011), at(1012)],
    'Rechnungen',
  );
  expect(times()).toEqual([1011, 5000]);
  expect([...mockPhone.channels.values()]).toEqual(['Rechnungen']);
});

test('of too many, the soonest are kept', async () => {
  const many = Array.from({ length: 200 }, (_, index) => at(9000 - index));
  await reminders.replaceAll(many, 'Bills');
  expect(times()).toEqual(
    Array.from({ length: 48 }, (_, index) => 8801 + index),
  );
});

test('of overlapping changes the last one holds', async () => {
  void reminders.replaceAll([at(5000), at(6000)], 'Bills');
  await reminders.replaceAll([at(7000)], 'Bills');
  expect(times()).toEqual([7000]);
  void reminders.replaceAll([at(5000), at(6000)], 'Bills');
  await reminders.cancelAll();
  expect(times()).toEqual([]);
});

test('a failure is reported and does not block the next change', async () => {
  mockPhone.fails = true;
  await expect(reminders.replaceAll([at(5000)], 'Bills')).rejects.toThrow(
    'refused',
  );
  mockPhone.fails = false;
  await reminders.replaceAll([at(5000)], 'Bills');
  expect(times()).toEqual([5000]);
});

test('reminders need the permission and a channel that is not blocked', async () => {
  expect(await reminders.isPermitted()).toBe(false);
  mockPhone.answer = 0;
  expect(await reminders.requestPermission()).toBe(false);
  mockPhone.answer = 1;
  expect(await reminders.requestPermission()).toBe(true);
  mockPhone.channelBlocked = true;
  expect(await reminders.isPermitted()).toBe(false);
});
