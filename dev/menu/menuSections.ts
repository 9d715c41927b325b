import type { IconName } from '@hanewa/mobile/constants/icons';
import { queryClient } from '@hanewa/mobile/services/queryClient';

import type { FakeAdapters } from '../fakes/fakeAdapters';
import { SHIBUYA_POSITION } from '../fakes/fakeLocation';
import { createBillingActions } from './billingActions';
import type { MenuAction } from './menuAction';
import { signInAs } from './testLogins';

interface MenuSection {
  title: string;
  actions: MenuAction[];
}

function createLoginAction(title: string, email: string, icon: IconName): MenuAction {
  return { title, subtitle: email, icon, run: () => signInAs(email) };
}

function createLoginActions(): MenuAction[] {
  return [
    createLoginAction('Organiser', 'organiser@example.com', 'owner'),
    createLoginAction('Member', 'member@example.com', 'person'),
    createLoginAction('Visitor', 'visitor@example.com', 'visitor'),
    { title: 'New user', icon: 'addPerson', run: () => signInAs(`new-${Date.now()}@example.com`) },
  ];
}

function createPushActions({ push }: FakeAdapters): MenuAction[] {
  function setPermission(permission: 'granted' | 'denied'): Promise<void> {
    push.setPermission(permission);
    return queryClient.invalidateQueries();
  }

  function openLatestPush(): void {
    const message = push.receivedMessages.at(-1);
    if (!message) throw new Error('No push has arrived yet');
    push.open(message);
  }

  return [
    { title: 'Grant push permission', icon: 'notifications', run: () => setPermission('granted') },
    { title: 'Deny push permission', icon: 'notificationsOff', run: () => setPermission('denied') },
    { title: 'Tap the latest push', icon: 'reminder', run: openLatestPush },
  ];
}

function createLocationActions({ location }: FakeAdapters): MenuAction[] {
  return [
    {
      title: 'Locate in Shibuya',
      icon: 'location',
      run: () => location.setResult(SHIBUYA_POSITION),
    },
    {
      title: 'Deny location permission',
      icon: 'locationOff',
      run: () => location.setResult({ status: 'denied' }),
    },
  ];
}

export function createMenuSections(adapters: FakeAdapters): MenuSection[] {
  return [
    { title: 'Test logins', actions: createLoginActions() },
    { title: 'Billing', actions: createBillingActions(adapters) },
    { title: 'Push', actions: createPushActions(adapters) },
    { title: 'Location', actions: createLocationActions(adapters) },
  ];
}
