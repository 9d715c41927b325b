import { SERVER_URL } from '@hanewa/mobile/constants/config';
import { api, unwrap } from '@hanewa/mobile/services/api/client';
import { queryClient } from '@hanewa/mobile/services/queryClient';

import type { FakeAdapters } from '../fakes/fakeAdapters';
import type { MenuAction } from './menuAction';

/** Also covers PRO that the seed granted, for which the fake store holds no receipt. */
async function expireServerEntitlement(): Promise<void> {
  const { email } = await unwrap(api.GET('/api/v1/me'));
  const response = await fetch(`${SERVER_URL}/dev/entitlement`, {
    method: 'PUT',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ email, expiresAt: new Date(Date.now() - 1000) }),
  });
  if (!response.ok) throw new Error(`PUT /dev/entitlement returned status ${response.status}`);
}

export function createBillingActions({ billing }: FakeAdapters): MenuAction[] {
  function activatePro(): Promise<void> {
    billing.subscribe('monthly');
    return queryClient.invalidateQueries();
  }

  async function expirePro(): Promise<void> {
    billing.expire();
    await expireServerEntitlement();
    await queryClient.invalidateQueries();
  }

  return [
    { title: 'Activate PRO', icon: 'pro', run: activatePro },
    { title: 'Expire PRO', icon: 'pending', run: expirePro },
    {
      title: 'Purchases succeed',
      icon: 'success',
      run: () => billing.setPurchaseOutcome('success'),
    },
    {
      title: 'Purchases are cancelled',
      icon: 'close',
      run: () => billing.setPurchaseOutcome('cancel'),
    },
    { title: 'Purchases fail', icon: 'error', run: () => billing.setPurchaseOutcome('failure') },
  ];
}
