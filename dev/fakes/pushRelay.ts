import type { PushMessage } from '@hanewa/mobile/adapters/push';
import { ME_QUERY_KEY, type Me } from '@hanewa/mobile/hooks/useMe';
import { queryClient } from '@hanewa/mobile/services/queryClient';
import { useConnectionStore } from '@hanewa/mobile/store/connectionStore';

import { fetchDevRoute } from '../devRoutes';
import type { FakePush } from './fakePush';

const POLL_INTERVAL_MS = 2000;

/** Stands in for a push vendor: hands `push` each message that the dev server's fake sender records. */
export function startPushRelay(push: FakePush): void {
  let relayedCount = 0;

  async function relayMessages(): Promise<void> {
    const email = queryClient.getQueryData<Me>(ME_QUERY_KEY)?.email;
    const { isOnline, isServerReachable } = useConnectionStore.getState();
    if (!email || !isOnline || !isServerReachable) return;
    if ((await push.getPermission()) !== 'granted') return;

    const token = await push.getToken();
    const messages = await fetchDevRoute<(PushMessage & { pushToken: string })[]>('pushes', email);
    const newMessages = messages.filter(({ pushToken }) => pushToken === token).slice(relayedCount);
    relayedCount += newMessages.length;
    newMessages.forEach(push.receive);
  }

  setInterval(() => relayMessages().catch(console.warn), POLL_INTERVAL_MS);
}
