import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { i18n } from '../locales';
import type { PushService } from './PushService';

/** Names both the notification, so that scheduling it again replaces it, and its Android channel. */
const MORNING = 'morning';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

async function nameChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(MORNING, {
    name: i18n.t('widget.morning.title'),
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

/** Notifications that the phone schedules for itself, with no server or push token. */
export const localPush: PushService = {
  async register() {
    // Android asks for permission only once the app has a channel.
    await nameChannel();
    const answer = await Notifications.requestPermissionsAsync({
      ios: { allowAlert: true, allowSound: true },
      android: {},
    });
    return answer.granted;
  },

  isAllowed: async () => (await Notifications.getPermissionsAsync()).granted,

  async schedule(localTime, text) {
    const [hour, minute] = localTime.split(':').map(Number);
    await nameChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: MORNING,
      content: { body: text, sound: true },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DAILY, channelId: MORNING, hour, minute },
    });
  },

  async cancel() {
    await Notifications.cancelScheduledNotificationAsync(MORNING);
    await Notifications.dismissAllNotificationsAsync();
  },

  onReceive(handler) {
    const open = (): void => {
      Notifications.clearLastNotificationResponse();
      handler();
    };
    if (Notifications.getLastNotificationResponse()) open();
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },
};
