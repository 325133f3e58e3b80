import { formatFullDate } from '@aurelane/domain/dateFormat';
import { addLocalMonths, getLocalMonth } from '@aurelane/domain/localTime';
import { act, screen, waitFor } from '@testing-library/react-native';

import {
  createAircraft,
  createMaintenanceWindow,
  createOwnerWithAircraft,
  createStatement,
} from '../support/aircraftBuilders';
import { createQuote, getRelativeDate } from '../support/bookingBuilders';
import { extractPdfText } from '../support/pdfInspection';
import { launchApp, launchSignedIn, setConnected } from '../support/renderApp';
import { fetchUserRecords } from '../support/server';
import { getLastAction } from '../support/testPhone';
import {
  chooseAirport,
  expectRecords,
  expectText,
  fillField,
  openTab,
  pressButton,
  pressControl,
} from '../support/userActions';

const NEXT_MONTH_DATE = `${addLocalMonths(getLocalMonth(getRelativeDate(0)), 1)}-15`;
let owner;
let aircraft;
let phone;

beforeEach(async () => {
  ({ owner, aircraft } = await createOwnerWithAircraft());
  ({ phone } = await launchSignedIn(owner));
  await openTab('Aircraft');
});

const pressDay = (description) => pressButton(`${formatFullDate(NEXT_MONTH_DATE)}, ${description}`);

async function openStatement() {
  await pressButton(/^Statements/);
  await pressButton('December 2026');
  await expectText('Charter revenue');
}

async function shareFile() {
  phone.actions.length = 0;
  await pressButton('Share');
  return Buffer.from(await waitFor(() => getLastAction(phone, 'shareFile').bytes));
}

describe('Aircraft', () => {
  it('switches between an owner’s aircraft', async () => {
    const secondAircraft = await createAircraft(owner, { openingHours: 640.5 });

    await pressControl('radio', secondAircraft.tailNumber);

    await expectText('640.5 h');
  });

  it('shows maintenance on the calendar', async () => {
    await createMaintenanceWindow(aircraft, NEXT_MONTH_DATE);

    await pressButton('Next month');
    await pressDay('Maintenance');

    await expectText(/^6:00 AM – 6:00 PM/);
  });

  it('blocks dates and releases them', async () => {
    await pressButton('Next month');
    await pressDay('Available');
    await pressButton(/^Block /);
    await expectRecords(owner, 'aircraftBookings', [{ kind: 'block', startDate: NEXT_MONTH_DATE }]);
    await waitFor(() => expect(screen.queryByLabelText('Close')).toBeNull());

    await pressDay('Blocked');
    await pressButton('Release these dates');

    await expectRecords(owner, 'aircraftBookings', []);
  });

  it('starts a request on the owner’s aircraft, whose quote has no price', async () => {
    await pressButton('Next month');
    await pressDay('Available');
    await pressButton(`Fly ${aircraft.tailNumber}`);
    await chooseAirport('Flying to', 'aspen', /KASE/);
    await pressButton('Request quotes');
    await expectText('We’re finding your aircraft');

    await createQuote(owner, { request: (await fetchUserRecords(owner, 'flightRequests'))[0], priceCents: null });

    await expectText('Billed on your statement');
  });
});

describe('Statements', () => {
  it('agree to the cent on screen, in the CSV and in the signed PDF', async () => {
    await createStatement(aircraft);
    await openStatement();
    await expectText('$15,207.67');

    await pressButton('Export CSV');
    const csvAmounts = (await shareFile()).toString().match(/-?\d+\.\d\d(?=,USD)/g);
    expect(csvAmounts.reduce((sum, amount) => sum + Number(amount.replace('.', '')), 0)).toBe(1_520_767);

    await pressButton('Download signed PDF');
    await pressButton('Share or save');
    expect(await extractPdfText(await shareFile())).toContain('$15,207.67');
  });

  it('show a category’s subtotal and lines', async () => {
    await createStatement(aircraft);
    await openStatement();

    await pressButton('$5,927.67');

    await expectText('Dec 4 · Müller Handling');
  });

  it('are searchable', async () => {
    await createStatement(aircraft);
    await openStatement();

    await pressButton('Search');
    await fillField('Search lines', 'zurich');

    await expectText('Zürich, 812 gal');
    expect(screen.queryByText('Crew')).toBeNull();
  });

  it('are readable offline once opened', async () => {
    await createStatement(aircraft);
    await openStatement();

    await launchApp({ phone, isConnected: false });
    await openTab('Aircraft');
    await openStatement();

    await expectText('−$36,720.00');
  });

  it('answer another user’s statement ID with not found (check 11)', async () => {
    const otherStatement = await createStatement((await createOwnerWithAircraft()).aircraft);

    act(() =>
      phone.push.tapNotification({
        userId: owner.userId,
        notificationId: 'forged',
        type: 'statement',
        recordId: otherStatement.id,
      }),
    );

    await expectText('Not found');
  });
});

describe('Preference Sheet', () => {
  async function saveCatering(catering) {
    await pressButton(/^Preference Sheet/);
    await fillField('Catering', catering);
    await setConnected(false);
    await pressButton('Save new version');
  }

  it('writes a version for each offline save, and keeps the earlier one readable', async () => {
    await saveCatering('No shellfish');
    await saveCatering('Espresso');
    await expectText('Offline. 2 changes will send when you reconnect.');

    await setConnected(true);
    await pressButton(/Version 2 · updated/);
    await pressButton('Version 1');

    await expectText('No shellfish');
  });
});
