import { randomUUID } from 'node:crypto';

import { MINUTE_MS } from '@aurelane/domain/duration';

import { createAccount } from '../support/accountBuilders';
import { createMaintenanceWindow, createOwnerWithAircraft } from '../support/aircraftBuilders';
import { callAs, createEmptyLeg, getRelativeDate } from '../support/bookingBuilders';
import { createCard, createMember, fetchActiveCard } from '../support/cardBuilders';
import { setUpConsole } from '../support/consoleBrowser';
import { createSamplePdf } from '../support/sampleFiles';
import { dependencies, fetchDocument, fetchMatchingRecords, fetchUserRecords } from '../support/server';

const { openAsStaff } = setUpConsole();

const openAccount = ({ userId }) => openAsStaff(`/accounts/${userId}?view=documents`);
const fetchAccount = ({ userId }) => fetchDocument(`users/${userId}`);
const buildPdfFile = (buffer) => ({ name: 'Menu.pdf', mimeType: 'application/pdf', buffer });

describe('accounts in the console', () => {
  it('changes roles and the concierge', async () => {
    const client = await createAccount();
    const driver = await openAccount(client);

    await driver.pressButton('Edit');
    await driver.getField('Owner').check();
    await driver.fillFields({ 'Concierge name': 'Ines Duarte' });
    await driver.submitDialog('Save changes');

    expect(await fetchAccount(client)).toMatchObject({
      roles: ['client', 'owner'],
      concierge: { displayName: 'Ines Duarte' },
    });
  });

  it('disables an account', async () => {
    const client = await createAccount();
    const driver = await openAccount(client);

    await driver.completeDialog('Disable', {}, 'Disable account');

    expect(await fetchAccount(client)).toMatchObject({ status: 'disabled' });
  });

  it('carries out a deletion request', async () => {
    const client = await createAccount();
    await callAs(client, 'requestAccountDeletion', {});
    const driver = await openAsStaff('/accounts?view=deletions');

    await (await driver.findRow(client.email)).getByRole('link').click();
    await driver.completeDialog('Delete account', {}, 'Delete for good');

    expect(await fetchAccount(client)).toMatchObject({ status: 'deleted', email: '' });
  });
});

describe('files in the console', () => {
  it('uploads a client’s document', async () => {
    const client = await createAccount();
    const driver = await openAccount(client);

    await driver.pressButton('Upload document');
    await driver.fillFields({ Title: 'Charter agreement' });
    await driver.chooseFile(buildPdfFile(await createSamplePdf('Agreement')));
    await driver.submitDialog('Upload');

    expect(await fetchUserRecords(client, 'documents')).toMatchObject([
      { title: 'Charter agreement', kind: 'contract', pages: 1 },
    ]);
  });

  it('sends the replacement of an unsupported attachment', async () => {
    const client = await createAccount();
    const pdfBytes = await createSamplePdf('Menu');
    const driver = await openAsStaff(`/inbox/${client.userId}`);

    await driver.chooseFile(buildPdfFile(Buffer.from('Plain text')));
    await driver.pressButton('Send');
    await driver.waitForText('Choose a PDF or a picture');
    await driver.chooseFile(buildPdfFile(pdfBytes));
    await driver.pressButton('Send');
    await driver.page.getByRole('button', { name: 'Open Menu.pdf' }).waitFor();

    const [{ attachmentKey }] = await fetchUserRecords(client, 'messages');
    expect(await dependencies.mediaStore.get(attachmentKey)).toEqual(pdfBytes);
  });
});

describe('jet cards in the console', () => {
  it('removes hours from a card', async () => {
    const member = await createMember({ balanceHours: 50 });
    const driver = await openAccount(member);

    await driver.pressButton('Adjust hours');
    await driver.getField('Hours').pressSequentially('-0.5');
    await driver.fillFields({ Reason: 'De-icing' });
    await driver.submitDialog('Adjust hours');

    expect(await fetchActiveCard(member)).toMatchObject({ balanceHours: 49.5 });
  });

  it('activates a card by settling its bank transfer', async () => {
    const member = await createMember({ name: `Member ${randomUUID()}` });
    const card = await createCard(member, { status: 'pending_payment' });
    await callAs(member, 'payForCard', { cardId: card.id, paymentId: randomUUID(), methodId: 'bank-transfer' });
    const driver = await openAsStaff('/accounts?view=transfers');

    await driver.pressButton('Received', await driver.findRow(member.name));
    await driver.submitDialog('Mark received');

    expect(await fetchActiveCard(member)).toMatchObject({ id: card.id });
  });

  it('saves a plan with its rates in cents and basis points', async () => {
    const name = `Light ${randomUUID()}`;
    const driver = await openAsStaff('/accounts?view=plans');

    await driver.pressButton('New plan');
    await driver.fillFields({
      Name: name,
      Hours: '25',
      'Hourly rate': '7200',
      'Tax name': 'Excise tax',
      'Tax rate, %': '7.5',
      'Months valid': '24',
      'Taxi minutes per leg': '12',
      'Daily minimum, minutes': '0',
    });
    await driver.getField('On sale to members').uncheck();
    await driver.submitDialog('Save plan');

    expect(await fetchMatchingRecords('cardPlans', 'name', name)).toMatchObject([
      { hourlyRateCents: 720_000, taxRateBasisPoints: 750, isAvailable: false },
    ]);
  });
});

describe('the fleet in the console', () => {
  it('adds an aircraft to an owner', async () => {
    const owner = await createAccount({ roles: ['owner'] });
    const tailNumber = `N${randomUUID().slice(0, 8).toUpperCase()}`;
    const driver = await openAsStaff('/aircraft');

    await driver.pressButton('Add aircraft');
    await driver.chooseOption('Owner', owner.email);
    await driver.chooseOption('Home airport', 'TEB');
    await driver.fillFields({ 'Tail number': tailNumber, 'Aircraft type': 'Praetor 600', 'Opening hours': '1820.4' });
    await driver.submitDialog('Save aircraft');

    expect(await fetchUserRecords(owner, 'aircraft')).toMatchObject([
      { tailNumber, homeIdent: 'KTEB', totalHours: 1820.4 },
    ]);
  });

  it('schedules maintenance', async () => {
    const { owner, aircraft } = await createOwnerWithAircraft();
    const date = getRelativeDate(20);
    const driver = await openAsStaff(`/aircraft/${owner.userId}/${aircraft.id}`);

    await driver.completeDialog(
      'Schedule maintenance',
      { Work: 'Inspection', Start: `${date}T08:00`, End: `${date}T18:00` },
      'Save maintenance',
    );

    expect(await fetchUserRecords(owner, 'maintenanceWindows')).toMatchObject([
      { description: 'Inspection', startLocalTime: `${date}T08:00` },
    ]);
  });

  it('removes maintenance', async () => {
    const { owner, aircraft } = await createOwnerWithAircraft();
    await createMaintenanceWindow(aircraft, getRelativeDate(20));
    const driver = await openAsStaff(`/aircraft/${owner.userId}/${aircraft.id}`);

    await driver.completeDialog('Remove', {}, 'Remove maintenance');

    expect(await fetchUserRecords(owner, 'maintenanceWindows')).toEqual([]);
  });

  it('withdraws an empty leg', async () => {
    const emptyLeg = await createEmptyLeg({ aircraftType: randomUUID(), expiresAt: Date.now() + 10 * MINUTE_MS });
    const driver = await openAsStaff('/empty-legs');

    await driver.pressButton('Withdraw', await driver.findRow(emptyLeg.aircraftType));
    await driver.submitDialog('Withdraw leg');

    expect(await fetchDocument(`emptyLegs/${emptyLeg.id}`)).toMatchObject({ status: 'withdrawn' });
  });
});
