import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import type { Notifier, Reminder } from "@/types/notifier";
import type { Permission, Unsubscribe } from "@/types/system";
import { localDate } from "@/utils/dates/dates";

const CHANNEL_ID = "birthdays";

// Without a handler, a reminder that falls due while the app is open is dropped.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android keeps the user's own choices for a channel that already exists. */
async function ensureChannel(): Promise<void> {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: "Birthday reminders",
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

/** Android lets the user switch the channel off, and still calls the permission granted. */
async function channelPermission(): Promise<Permission> {
  if (Platform.OS !== "android") return "granted";
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE ? "denied" : "granted";
}

/** iOS can wait for a local time in whatever zone the phone is in. Android needs an instant. */
function triggerAt(at: Date): Notifications.NotificationTriggerInput {
  const { CALENDAR, DATE } = Notifications.SchedulableTriggerInputTypes;
  return Platform.OS === "ios"
    ? { type: CALENDAR, ...localDate(at.getTime()), hour: at.getHours(), minute: at.getMinutes() }
    : { type: DATE, date: at, channelId: CHANNEL_ID };
}

/** Android's alarms are inexact, so a reminder can still be waiting after its time. */
function isRunningLate({ trigger }: Notifications.NotificationRequest): boolean {
  return trigger !== null && "value" in trigger && Number(trigger.value) <= Date.now();
}

export const notifier: Notifier = {
  async permission(): Promise<Permission> {
    // Not `status`: Android calls it "denied" before it has ever asked.
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted) return channelPermission();
    return canAskAgain ? "undetermined" : "denied";
  },

  async requestPermission(): Promise<Permission> {
    await ensureChannel();
    const { granted } = await Notifications.requestPermissionsAsync();
    return granted ? channelPermission() : "denied";
  },

  async schedule({ personId, at, title, body }: Reminder): Promise<void> {
    await ensureChannel();
    await Notifications.scheduleNotificationAsync({
      content: { title, body, sound: true, data: { personId } },
      trigger: triggerAt(at),
    });
  },

  /** Spares those that are running late, since no new plan would bring them back. */
  async cancelAll(): Promise<void> {
    const waiting = await Notifications.getAllScheduledNotificationsAsync();
    await Promise.all(
      waiting
        .filter((request) => !isRunningLate(request))
        .map(({ identifier }) => Notifications.cancelScheduledNotificationAsync(identifier)),
    );
  },

  /** Takes those that are running late too. */
  async dismissShown(): Promise<void> {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },

  onOpened(listener: (personId: string) => void): Unsubscribe {
    const open = (response: Notifications.NotificationResponse | null): void => {
      const personId = response?.notification.request.content.data?.personId;
      if (typeof personId !== "string") return;
      // The library would otherwise hand the same tap to the next listener.
      Notifications.clearLastNotificationResponse();
      listener(personId);
    };
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    open(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },
};
