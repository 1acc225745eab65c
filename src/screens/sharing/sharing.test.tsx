import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import {
  press,
  pressButton,
  renderApp,
  renderScreens,
  runAndSettle,
  toggleSwitch,
  typeText,
} from '../../../test/renderApp';
import {
  addList,
  setOnline,
  SHARED_LIST_ID,
  shareNewList,
  startDevice,
  startSharedList,
  unwrapResult,
} from '../../../test/syncHelpers';
import type { TestApp } from '../../../test/testApp';
import { completeReminder } from '../../commands/reminders/completeReminder';
import { createHttpShareApi } from '../../services/shareApi/httpShareApi';
import { createInvitation, stopSharing } from '../../sync/shareList';

async function openFromMore(name: string | RegExp) {
  await press('tab', 'More');
  await pressButton(name);
}

async function openListSharing() {
  await openFromMore(/^Lists/);
  await pressButton(/^Our flat/);
  await pressButton(/^Shar/);
}

function openLink({ services }: TestApp, invitationUrl: string) {
  return runAndSettle(() => services.links.emitUrl(`rondo://join${new URL(invitationUrl).hash}`));
}

async function createOpenInvitation() {
  const owner = await startDevice({}, { hasPlus: true });
  const shareId = await shareNewList(owner);
  await owner.addReminder({ title: 'Water filter', listId: SHARED_LIST_ID });
  const url = unwrapResult(await createInvitation(owner.context, shareId));
  const invitee = await renderScreens(await startDevice({ shareApi: owner.services.shareApi }));
  return { owner, shareId, url, invitee };
}

describe('the owner', () => {
  test('shares a list through the share sheet', async () => {
    const app = await startDevice({}, { hasPlus: true });
    await addList(app);
    await renderScreens(app);
    await openListSharing();

    await typeText('Your name', 'Anna');
    await pressButton('Share and invite');

    expect(await screen.findByText('Open invitation')).toBeTruthy();
    await runAndSettle(app.refresh);
    expect(app.services.shareSheet.sharedTexts).toEqual([expect.stringContaining('/join#v1.')]);
  });

  test('needs Plus to share', async () => {
    const app = await startDevice();
    await addList(app);
    await renderScreens(app);
    await openListSharing();

    await typeText('Your name', 'Anna');
    await pressButton('Share and invite');

    expect(await screen.findByRole('button', { name: /Restore/ })).toBeTruthy();
    expect(app.services.shareApi.state.getState().lists).toEqual({});
  });

  test('removes a member', async () => {
    const { owner } = await startSharedList();
    await renderScreens(owner);
    await openListSharing();

    await pressButton('Remove Ben');
    await runAndSettle(owner.refresh);

    expect(screen.queryByText('Ben')).toBeNull();
  });

  test('sees in the history who completed a reminder', async () => {
    const { owner, member, reminderId } = await startSharedList();
    await completeReminder(member.context, reminderId);
    await member.refresh();
    await renderScreens(owner);

    await pressButton(/Water filter/);

    expect(await screen.findByText(/Ben/)).toBeTruthy();
  });
});

describe('an invitee', () => {
  test('joins by link without Plus', async () => {
    const { url, invitee } = await createOpenInvitation();

    await openLink(invitee, url);
    await typeText('Your name', 'Ben');
    await pressButton('Join list');

    expect(await screen.findByRole('button', { name: /^Shared list, Synced, Last synced: Today, 08:00/ })).toBeTruthy();
    expect(await screen.findByRole('checkbox', { name: /Water filter/ })).toBeTruthy();
  });

  test('can paste the invitation', async () => {
    const { url } = await createOpenInvitation();
    await openFromMore(/^Join/);

    await typeText('Invitation link', `Join my list in Rondo: ${url}`);
    await pressButton('Continue');

    expect(await screen.findByText('Anna invites you to')).toBeTruthy();
  });

  test('must give a name', async () => {
    const { url, invitee } = await createOpenInvitation();
    await openLink(invitee, url);

    await pressButton('Join list');

    expect(screen.getByText('Enter your name.')).toBeTruthy();
  });

  test('is told that a link is damaged', async () => {
    const { url, invitee } = await createOpenInvitation();

    await openLink(invitee, url.slice(0, -5));

    expect(await screen.findByText('This invitation doesn’t work')).toBeTruthy();
  });

  test('is told that an invitation has ended', async () => {
    const { owner, shareId, url, invitee } = await createOpenInvitation();
    await stopSharing(owner.context, shareId);

    await openLink(invitee, url);

    expect(await screen.findByText('This invitation has ended')).toBeTruthy();
  });

  test('sees Waiting on Home while a change is queued', async () => {
    const { member, reminderId } = await startSharedList();
    setOnline(member, false);
    await completeReminder(member.context, reminderId);

    await renderScreens(member);

    expect(await screen.findByText('Our flat: Waiting')).toBeTruthy();
  });

  test('keeps the list as a private one after repeated refusals', async () => {
    const { member, shareApi } = await startSharedList();
    shareApi.state.setState({ condition: 'forbidden' });
    for (let attempt = 0; attempt < 3; attempt += 1) await member.refresh();
    await renderScreens(member);

    await pressButton('Details');
    await pressButton('Keep as private list');

    expect(await screen.findByText('This list is now private.')).toBeTruthy();
    expect(screen.getByRole('checkbox', { name: /Water filter/ })).toBeTruthy();
  });
});

test('a build without a server address explains that sharing is unavailable', async () => {
  await renderScreens(await startDevice({ shareApi: createHttpShareApi(undefined) }));

  await openFromMore(/^Join/);

  expect(await screen.findByText('Sharing isn’t available')).toBeTruthy();
});

describe('iCloud sync', () => {
  afterEach(() => jest.restoreAllMocks());

  test('is turned on in Settings', async () => {
    await renderApp({ hasPlus: true });
    await openFromMore('Settings');
    await pressButton('iCloud sync, Off');

    await toggleSwitch('Sync with iCloud');

    expect(await screen.findByText('Last synced: Today, 08:00')).toBeTruthy();
  });

  test.each([
    ['unreachable', 'Waiting'],
    ['signedOut', 'Signed out'],
    ['storageFull', 'Storage full'],
    ['keychainPending', 'Waiting for the key'],
  ])('shows the condition %s as %s', async (condition, expectedStatus) => {
    const app = await startDevice({}, { hasPlus: true, settings: { cloudSync: true } });
    app.services.cloudStore.state.setState({ condition });
    await app.addReminder();
    await renderScreens(app);

    await openFromMore('Settings');

    expect(await screen.findByRole('button', { name: `iCloud sync, ${expectedStatus}` })).toBeTruthy();
  });

  test('is not shown on Android', async () => {
    await renderApp({ hasPlus: true });
    jest.replaceProperty(Platform, 'OS', 'android');

    await openFromMore('Settings');

    expect(screen.queryByText(/iCloud/)).toBeNull();
  });
});
