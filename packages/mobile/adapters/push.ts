import * as Notifications from 'expo-notifications';

import { i18n } from '../locales/i18n';

/** After `denied`, only the system settings can grant the permission. */
export type PushPermission = 'granted' | 'denied' | 'undetermined';

export interface PushMessage {
  title: string;
  body: string;
  sessionId: string | null;
}

export type PushListener = (message: PushMessage) => void;

export interface Push {
  /** Reads the permission without prompting. */
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  /** Resolves to null when this build or device cannot receive pushes. */
  getToken(): Promise<string | null>;
  /** Reports messages that arrive in the foreground. Returns the unsubscribe function. */
  onReceive(listener: PushListener): () => void;
  /** Reports tapped messages, including one that launched the app. Returns the unsubscribe function. */
  onOpen(listener: PushListener): () => void;
}

function convertToPermission({
  granted,
  status,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PushPermission {
  // From Android 13, `granted` covers the runtime permission alone and `status` also the app's switch.
  if (granted) return status === 'denied' ? 'denied' : 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

function convertToMessage({ request: { content } }: Notifications.Notification): PushMessage {
  const sessionId = content.data?.sessionId;
  return {
    title: content.title ?? '',
    body: content.body ?? '',
    sessionId: typeof sessionId === 'string' ? sessionId : null,
  };
}

/** Android 13 shows no permission prompt until a channel exists. On iOS this does nothing. */
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync('default', {
    name: i18n.t('notifications.title'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export const devicePush: Push = {
  async getPermission() {
    return convertToPermission(await Notifications.getPermissionsAsync());
  },

  async requestPermission() {
    await createChannel();
    return convertToPermission(await Notifications.requestPermissionsAsync());
  },

  async getToken() {
    // Before Android 13 the permission needs no prompt, so `requestPermission` never runs.
    await createChannel();
    try {
      const { data } = await Notifications.getDevicePushTokenAsync();
      return typeof data === 'string' ? data : null;
    } catch {
      // It rejects in a build without Firebase or APNs credentials. The server then sends email.
      return null;
    }
  },

  onReceive(listener) {
    const subscription = Notifications.addNotificationReceivedListener((notification) =>
      listener(convertToMessage(notification)),
    );
    return () => subscription.remove();
  },

  onOpen(listener) {
    function handleResponse({ notification }: Notifications.NotificationResponse): void {
      Notifications.clearLastNotificationResponse();
      listener(convertToMessage(notification));
    }
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
