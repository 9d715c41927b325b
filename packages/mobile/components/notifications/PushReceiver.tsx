import { usePushMessages, usePushRegistration } from '../../hooks/usePush';

/** Mounted only while a user is inside the app, so a tap before sign-in waits for it. */
export function PushReceiver(): null {
  usePushRegistration();
  usePushMessages();
  return null;
}
