import notifee, {
  AuthorizationStatus,
  TriggerType,
  type NotificationSettings,
} from '@notifee/react-native';
import { Linking } from 'react-native';
import type { Reminder, Reminders } from './types';

const CHANNEL = 'bills';
/** Android allows an app 50 notifications, and iOS keeps 64 waiting. */
const MOST_SCHEDULED = 48;

// A tap only opens the app, but notifee warns unless a handler is set.
notifee.onBackgroundEvent(async () => {});

let lastChange: Promise<void> = Promise.resolve();

/** Changes take many calls each, and two that overlapped would mix their lists. */
function inTurn(change: () => Promise<void>): Promise<void> {
  lastChange = lastChange.then(change, change);
  return lastChange;
}

async function allows(settings: NotificationSettings): Promise<boolean> {
  return (
    settings.authorizationStatus >= AuthorizationStatus.AUTHORIZED &&
    !(await notifee.isChannelBlocked(CHANNEL))
  );
}

const liesAhead = ({ at }: Reminder): boolean => at > Date.now();

async function schedule({ at, title, body }: Reminder): Promise<void> {
  await notifee.createTriggerNotification(
    {
      title,
      body,
      android: {
        channelId: CHANNEL,
        smallIcon: 'ic_mark',
        pressAction: { id: 'default' },
      },
    },
    // Without `alarmManager` the time is inexact, which needs no permission.
    { type: TriggerType.TIMESTAMP, timestamp: at },
  );
}

export const reminders: Reminders = {
  supported: true,
  isPermitted: async () => allows(await notifee.getNotificationSettings()),
  requestPermission: async () => allows(await notifee.requestPermission()),
  replaceAll: (wanted, channelName) =>
    inTurn(async () => {
      await notifee.cancelTriggerNotifications();
      await notifee.createChannel({ id: CHANNEL, name: channelName });
      const soonest = wanted
        .filter(liesAhead)
        .sort((a, b) => a.at - b.at)
        .slice(0, MOST_SCHEDULED);
      for (const reminder of soonest) {
        // notifee throws on a time that has passed since the list was made.
        if (liesAhead(reminder)) await schedule(reminder);
      }
    }),
  cancelAll: () => inTurn(() => notifee.cancelAllNotifications()),
  // notifee's own call for this does nothing on iOS.
  openSettings: () => Linking.openSettings(),
};
