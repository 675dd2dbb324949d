import { createPermission, type Os } from "./permission";

// The library's own number for Android's IMPORTANCE_NONE.
const SWITCHED_OFF = 2;

/** The native half of expo-notifications 57. */
export function createNotifications(os: Os) {
  const permission = createPermission(os);
  const waiting = new Map();
  const channels = new Map();
  let lastResponse = null;

  /** Android 13 says "denied" before it has ever asked. */
  const reported = (answer) =>
    os === "android" && !answer.granted ? { ...answer, status: "denied" } : answer;

  const notifications = {
    permission,
    isChannelOff: false,
    waitingTitles: () => [...waiting.values()].map(({ content }) => content.title),
    /** The next reminder appears, and is tapped while the app is not running. */
    tapNext() {
      const [{ content, ...request }] = waiting.values();
      waiting.delete(request.identifier);
      const { data, ...texts } = content;
      const delivered = os === "ios" ? content : { ...texts, dataString: JSON.stringify(data) };
      lastResponse = { notification: { request: { ...request, content: delivered } } };
    },
    modules: {
      ExpoNotificationPermissionsModule: {
        getPermissionsAsync: () => permission.get().then(reported),
        requestPermissionsAsync: () => permission.request().then(reported),
      },
      ExpoNotificationChannelManager: {
        setNotificationChannelAsync: async (id, channel) => void channels.set(id, channel),
        async getNotificationChannelAsync(id) {
          const channel = channels.get(id);
          if (!channel) return null;
          return notifications.isChannelOff ? { ...channel, importance: SWITCHED_OFF } : channel;
        },
      },
      ExpoNotificationScheduler: {
        scheduleNotificationAsync: async (identifier, content, trigger) =>
          void waiting.set(identifier, { identifier, content, trigger }),
        getAllScheduledNotificationsAsync: async () => [...waiting.values()],
        cancelScheduledNotificationAsync: async (identifier) => void waiting.delete(identifier),
        cancelAllScheduledNotificationsAsync: async () => waiting.clear(),
      },
      ExpoNotificationsEmitter: {
        getLastNotificationResponse: () => lastResponse,
        clearLastNotificationResponse: () => void (lastResponse = null),
      },
      ExpoNotificationPresenter: { dismissAllNotificationsAsync: async () => undefined },
      ExpoNotificationChannelGroupManager: {},
      ExpoNotificationsHandlerModule: {},
      ExpoTopicSubscriptionModule: {},
    },
  };
  return notifications;
}
