import { HOUR_MS } from '@aurelane/domain/duration';
import { screen } from '@testing-library/react-native';

import { createAccount } from '../support/accountBuilders';
import { buildLegInput, callAsStaff, createEmptyLeg } from '../support/bookingBuilders';
import { createMember } from '../support/cardBuilders';
import { launchSignedIn } from '../support/renderApp';
import {
  expectNoText,
  expectRecords,
  expectText,
  openTab,
  pressButton,
  pressControl,
  shiftClock,
} from '../support/userActions';

const FLORIDA_TYPE = 'Phenom 300';
const GENEVA_TYPE = 'Challenger 350';
let emptyLegs;

beforeAll(async () => {
  emptyLegs = [
    await createEmptyLeg({
      aircraftType: FLORIDA_TYPE,
      leg: buildLegInput('KPBI', 'KTEB', 3),
      seats: 2,
      expiresAt: Date.now() + HOUR_MS / 2,
    }),
    await createEmptyLeg({ aircraftType: GENEVA_TYPE, leg: buildLegInput('LSGG', 'EGLF', 12) }),
  ];
});

afterAll(() => Promise.all(emptyLegs.map(({ id }) => callAsStaff('withdrawEmptyLeg', { emptyLegId: id }))));

describe('a member’s empty legs', () => {
  let member;

  beforeEach(async () => {
    member = await createMember();
    await launchSignedIn(member);
    await openTab('Trips');
    await pressControl('tab', 'Empty legs');
    await expectText(new RegExp(GENEVA_TYPE));
  });

  it.each([
    ['Next 7 days', FLORIDA_TYPE, GENEVA_TYPE],
    ['Europe', GENEVA_TYPE, FLORIDA_TYPE],
  ])('are filtered by %s', async (filterLabel, expectedType, hiddenType) => {
    await pressControl('checkbox', filterLabel);

    await expectText(new RegExp(expectedType));
    await expectNoText(new RegExp(hiddenType));
  });

  it('lose an expired leg while the list is open', async () => {
    shiftClock(HOUR_MS / 2);

    await expectNoText(new RegExp(FLORIDA_TYPE));
  });

  it('create a linked request within the seat count', async () => {
    await pressButton(new RegExp(FLORIDA_TYPE));
    await pressButton('More passengers');
    expect(screen.getByRole('button', { name: 'More passengers' })).toBeDisabled();

    await pressButton('Request');

    await expectRecords(member, 'flightRequests', [{ emptyLegId: emptyLegs[0].id, paxCount: 2 }]);
  });
});

describe('a charter client', () => {
  it('has no Empty legs tab', async () => {
    await launchSignedIn(await createAccount());

    await openTab('Trips');

    await expectText('Requests');
    expect(screen.queryByText('Empty legs')).toBeNull();
  });
});
