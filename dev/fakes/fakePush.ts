import type { Push, PushListener, PushMessage, PushPermission } from '@hanewa/mobile/adapters/push';
import { randomUUID } from 'expo-crypto';

export interface FakePush extends Push {
  receivedMessages: PushMessage[];
  setPermission(permission: PushPermission): void;
  /** Sets what the user answers when `requestPermission` prompts. */
  setPromptAnswer(answer: PushPermission): void;
  /** Simulates a message that arrives in the foreground. */
  receive(message: PushMessage): void;
  /** Simulates a tap on a message. Before the app has subscribed, it is the tap that launches it. */
  open(message: PushMessage): void;
}

/** Starts without the permission, as a new installation does. */
export function createFakePush(): FakePush {
  const token = `fake-push-token-${randomUUID()}`;
  const receivedMessages: PushMessage[] = [];
  const receiveListeners = new Set<PushListener>();
  const openListeners = new Set<PushListener>();
  let permission: PushPermission = 'undetermined';
  let promptAnswer: PushPermission = 'granted';
  let launchMessage: PushMessage | null = null;

  return {
    receivedMessages,
    getPermission: async () => permission,
    getToken: async () => token,
    async requestPermission() {
      if (permission === 'undetermined') permission = promptAnswer;
      return permission;
    },
    onReceive(listener) {
      receiveListeners.add(listener);
      return () => receiveListeners.delete(listener);
    },
    onOpen(listener) {
      openListeners.add(listener);
      if (launchMessage) listener(launchMessage);
      launchMessage = null;
      return () => openListeners.delete(listener);
    },
    setPermission(nextPermission) {
      permission = nextPermission;
    },
    setPromptAnswer(answer) {
      promptAnswer = answer;
    },
    receive(message) {
      receivedMessages.push(message);
      receiveListeners.forEach((listener) => listener(message));
    },
    open(message) {
      if (openListeners.size === 0) launchMessage = message;
      openListeners.forEach((listener) => listener(message));
    },
  };
}
