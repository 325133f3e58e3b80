import { randomUUID } from 'node:crypto';

import { act, waitFor } from '@testing-library/react-native';

import testAccounts from '../../dev/testAccounts.json';
import { callAsStaff, createFlight } from '../support/bookingBuilders';
import { createMember } from '../support/cardBuilders';
import { launchSignedIn } from '../support/renderApp';
import { getLastAction } from '../support/testPhone';
import { expectText, openSettings, pressButton } from '../support/userActions';
import { readWidget, startWidgetService } from '../support/widgetHost';

let member;
let phone;
let services;

const expectWidget = (size, expected) => waitFor(async () => expect(await readWidget(size)).toMatchObject(expected));

beforeEach(async () => {
  member = await createMember({ balanceHours: 25 });
  const prepareServices = (newServices) =>
    Object.assign(newServices, { widget: startWidgetService(newServices.storage) });
  ({ phone, services } = await launchSignedIn(member, { prepareServices }));
  await expectText('25 h');
});

describe('the widget', () => {
  it.each(['small', 'medium', 'large'])(
    'matches Home at size %s: 25 h and a half-filled bar (check 1)',
    async (size) => {
      await expectWidget(size, {
        texts: expect.arrayContaining(['25', 'of 50 h remaining']),
        barFraction: expect.closeTo(0.5),
      });
    },
  );

  it('follows a change to the card', async () => {
    await callAsStaff('adjustCardHours', {
      userId: member.userId,
      entryId: randomUUID(),
      hours: -15,
      reason: 'Correction',
    });

    await expectWidget('small', { barFraction: expect.closeTo(0.2) });
  });

  it('shows the next flight’s date, and no name or route', async () => {
    await createFlight(member);

    await expectWidget('large', { texts: expect.arrayContaining([expect.stringMatching(/9:30\sAM E[SD]T/)]) });
    expect((await readWidget('large')).texts.join()).not.toMatch(/Eleanor|TEB|Aspen/);
  });

  it('is cleared by sign-out', async () => {
    await openSettings();
    await pressButton('Sign out');
    await pressButton('Yes, sign out');

    await expectWidget('large', { barFraction: null, texts: expect.not.arrayContaining(['25']) });
  });

  it('opens Messages from its Message button', async () => {
    await expectWidget('medium', { links: expect.arrayContaining(['aurelane://messages']) });

    act(() => services.linking.receiveUrl('aurelane://messages'));

    await expectText('Marcus Hale and team');
  });

  it('dials the concierge from its Call button', async () => {
    await expectWidget('medium', { links: expect.arrayContaining(['aurelane://call']) });

    act(() => services.linking.receiveUrl('aurelane://call'));

    await waitFor(() => expect(getLastAction(phone, 'callPhone')).toBe(testAccounts.concierge.phone));
  });
});
