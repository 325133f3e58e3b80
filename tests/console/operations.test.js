import { randomUUID } from 'node:crypto';

import { HOUR_MS } from '@aurelane/domain/duration';

import { createAccount } from '../support/accountBuilders';
import { createOwnerWithAircraft } from '../support/aircraftBuilders';
import { createAcceptedQuote, createRequest, getRelativeDate } from '../support/bookingBuilders';
import { createMember } from '../support/cardBuilders';
import { createClientMessage, fetchOwnRecords, fetchRecordAs, setUpConsole } from '../support/consoleBrowser';
import { fetchMail, fetchMatchingRecords, fetchUserRecords, waitUntil } from '../support/server';

const { openAsStaff } = setUpConsole();

describe('the six staff jobs, as the client reads their results', () => {
  it('creates an account whose user signs in from the invitation', async () => {
    const email = `${randomUUID()}@example.com`;
    const driver = await openAsStaff('/accounts');

    await driver.pressButton('New account');
    await driver.fillFields({
      'Full name': 'Amara Sethi',
      Email: email,
      'Concierge name': 'Ines Duarte',
      'Concierge phone': '+1 212 555 0199',
    });
    await driver.getField('Member').check();
    await driver.submitDialog('Create account');

    const [invitation] = await fetchMail(email);
    const passwordUrl = new URL(invitation.text.match(/http:\/\/127\.0\.0\.1\S+/)[0]);
    passwordUrl.searchParams.set('newPassword', 'chosen-password');
    await driver.page.goto(passwordUrl.href);
    const [{ id }] = await fetchMatchingRecords('users', 'email', email);
    expect(await fetchRecordAs({ email, password: 'chosen-password' }, `users/${id}`)).toMatchObject({
      name: 'Amara Sethi',
      roles: ['client', 'member'],
      concierge: { displayName: 'Ines Duarte', phone: '+1 212 555 0199' },
    });
  });

  it('issues a quote with the card hours that the member’s plan proposes', async () => {
    const member = await createMember({ balanceHours: 50 });
    const request = await createRequest(member);
    const expiryDate = getRelativeDate(3);
    const driver = await openAsStaff(`/requests/${member.userId}/${request.id}`);

    await driver.pressButton('Issue quote');
    await driver.fillFields({
      'Aircraft type': 'Challenger 350',
      Seats: '9',
      'Minutes, TEB → ASE': '245',
      'Quote valid until': `${expiryDate}T18:00`,
    });
    await driver.getField('Price').pressSequentially('49,450.05');
    await driver.waitForText('Proposed: 4.3 h');
    await driver.submitDialog('Send quote');

    expect(await fetchOwnRecords(member, 'quotes')).toMatchObject([
      {
        requestId: request.id,
        status: 'offered',
        aircraftType: 'Challenger 350',
        priceCents: 4_945_005,
        cardHours: 4.3,
        expiresAt: Date.parse(`${expiryDate}T18:00+09:00`),
      },
    ]);
  });

  it('confirms a flight with its tail number, FBO and crew', async () => {
    const client = await createAccount();
    const { requestId } = await createAcceptedQuote(client);
    const driver = await openAsStaff(`/requests/${client.userId}/${requestId}`);

    await driver.pressButton('Confirm flight');
    await driver.pressButton('Add crew member');
    await driver.fillFields({
      'Tail number': 'n731al',
      'FBO at TEB': 'North Terminal',
      'Address at TEB': '1 Hangar Road',
      'Phone at TEB': '+1 201 555 0100',
      'Name of crew member 1': 'Ana Ruiz',
    });
    await driver.submitDialog('Confirm flight');

    expect(await fetchOwnRecords(client, 'flights')).toMatchObject([
      {
        status: 'confirmed',
        portalConfirmed: true,
        tailNumber: 'N731AL',
        crew: [{ role: 'captain', name: 'Ana Ruiz' }],
        legs: [{ departureFbo: { name: 'North Terminal' }, arrivalFbo: null }],
      },
    ]);
  });

  it('posts a statement with the lines of a UTF-16 CSV file', async () => {
    const { owner, aircraft } = await createOwnerWithAircraft();
    const month = getRelativeDate(-70).slice(0, 7);
    const csvText = [
      'date,category,description,vendor,amount',
      `${month}-04,Fuel,"Zürich, 812 gal",Müller Handling,5927.60`,
      `${month}-22,Charter revenue,Trip 412,Aurelane,-1200.00`,
    ].join('\n');
    const driver = await openAsStaff(`/aircraft/${owner.userId}/${aircraft.id}`);

    await driver.pressButton('Post statement');
    await driver.chooseFile({
      name: 'ledger.csv',
      mimeType: 'text/csv',
      buffer: Buffer.from(`\uFEFF${csvText}`, 'utf16le'),
    });
    await driver.getField('Month').selectOption(month);
    await driver.waitForText('Total $4,727.60');
    await driver.submitDialog('Sign and post');

    const [statement] = await fetchOwnRecords(owner, 'statements');
    expect(statement).toMatchObject({ month, totalCents: 472_760, pdfKey: expect.any(String) });
    expect(await fetchOwnRecords(owner, `statements/${statement.id}/lines`)).toMatchObject([
      { description: 'Zürich, 812 gal', amountCents: 592_760 },
      { description: 'Trip 412', amountCents: -120_000 },
    ]);
  });

  it('publishes an empty leg in the local time of its origin', async () => {
    const aircraftType = `Phenom ${randomUUID()}`;
    const departLocalTime = `${getRelativeDate(45)}T14:00`;
    const driver = await openAsStaff('/empty-legs');

    await driver.pressButton('Publish empty leg');
    await driver.chooseOption('From', 'PHX');
    await driver.chooseOption('To', 'Teterboro');
    await driver.fillFields({
      Departure: departLocalTime,
      'Aircraft type': aircraftType,
      Seats: '7',
      'Flight minutes': '265',
      Price: '8900',
    });
    await driver.submitDialog('Publish');

    const [{ id }] = await fetchMatchingRecords('emptyLegs', 'aircraftType', aircraftType);
    const departAt = Date.parse(`${departLocalTime}-07:00`);
    expect(await fetchRecordAs(await createMember(), `emptyLegs/${id}`)).toMatchObject({
      status: 'available',
      fromIdent: 'KPHX',
      toIdent: 'KTEB',
      priceCents: 890_000,
      departAt,
      expiresAt: departAt - 3 * HOUR_MS,
    });
  });

  it('answers a chat message and marks it read', async () => {
    const client = await createAccount();
    await createClientMessage(client, 'Could we bring our dog?');
    const driver = await openAsStaff(`/inbox/${client.userId}`);

    await driver.waitForText('Could we bring our dog?');
    await waitUntil(async () => (await fetchUserRecords(client, 'messages'))[0].readAt);
    await driver.fillFields({ Reply: 'Of course.' });
    await driver.pressButton('Send');
    await driver.page.getByRole('log').getByText('Of course.').waitFor();

    const messages = await fetchOwnRecords(client, 'messages');
    expect(messages.sort((first, second) => first.sentAt - second.sentAt)).toMatchObject([
      { body: 'Could we bring our dog?', readAt: expect.any(Number) },
      { body: 'Of course.', authorName: 'Marcus Hale', readAt: null },
    ]);
  });
});
