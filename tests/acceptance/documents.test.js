import { screen, waitFor } from '@testing-library/react-native';

import { createMember } from '../support/cardBuilders';
import { launchApp, launchSignedIn, setConnected } from '../support/renderApp';
import { getLastAction } from '../support/testPhone';
import { expectNoText, expectText, fillField, pressButton, pressControl } from '../support/userActions';

const CONTRACT_TITLE = 'Jet Card agreement, Super-midsize 50';
const RECEIPT_TITLE = 'Receipt, Super-midsize 50';
let member;
let phone;

beforeAll(async () => {
  member = await createMember({ balanceHours: 50 });
});

beforeEach(async () => {
  ({ phone } = await launchSignedIn(member));
  await pressButton('Documents');
  await expectText(CONTRACT_TITLE);
});

describe('documents', () => {
  it.each([
    ['kind', () => pressControl('radio', 'Invoices')],
    ['search', () => fillField('Search documents', 'RECEIPT')],
  ])('are filtered by %s', async (_, applyFilter) => {
    await applyFilter();

    await expectNoText(CONTRACT_TITLE);
    expect(screen.getByText(RECEIPT_TITLE)).toBeOnTheScreen();
  });

  it('open offline after they were opened once', async () => {
    await pressButton(CONTRACT_TITLE);
    await expectText(/^Page 1 of \d · markup is private$/);

    await launchApp({ phone, isConnected: false });
    await pressButton('Documents');
    await pressButton(CONTRACT_TITLE);

    await expectText(/^Page 1 of \d · markup is private$/);
  });

  it('explain why one that was never opened is unavailable offline', async () => {
    await setConnected(false);

    await pressButton(CONTRACT_TITLE);

    await expectText(/Open it once with a connection/);
  });

  it.each([
    ['Share', 'shareFile'],
    ['Save to Files', 'saveFile'],
  ])('are handed to the phone by %s', async (label, actionType) => {
    await pressButton(RECEIPT_TITLE);
    await pressButton('Share or save');

    await pressButton(label);

    await waitFor(() =>
      expect(Buffer.from(getLastAction(phone, actionType).bytes).toString('latin1')).toMatch(/^%PDF/),
    );
  });
});
