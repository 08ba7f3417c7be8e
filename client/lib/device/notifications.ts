import * as Notifications from "expo-notifications";

import type { NotificationService } from "@/lib/services";

const CHANNEL_ID = "reminders";

// Without a handler, a notification is dropped while the app is in the foreground.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android shows its permission prompt only once a channel exists. On iOS this does nothing. */
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: "Reminders and recording alerts",
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export const notifications: NotificationService = {
  async requestAccess() {
    await createChannel();
    return (await Notifications.requestPermissionsAsync()).status;
  },

  async schedule({ id, title, body, t }) {
    await createChannel();
    // iOS refuses a date that has passed.
    const isInFuture = t !== null && t > Date.now();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true },
      trigger: isInFuture
        ? { type: Notifications.SchedulableTriggerInputTypes.DATE, date: t, channelId: CHANNEL_ID }
        : { channelId: CHANNEL_ID },
    });
  },

  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

  async listScheduledIds() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map(({ identifier }) => identifier);
  },

  onOpen(listener) {
    const handleResponse = (response: Notifications.NotificationResponse | null): void => {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.identifier);
    };
    // A tap that launched the app came before any listener.
    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
