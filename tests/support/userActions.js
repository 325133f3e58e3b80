import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { expectNamedControls } from './accessibility';
import { createSampleSignature } from './sampleFiles';
import { fetchUserRecords } from './server';
import testAccounts from '../../dev/testAccounts.json';

/**
 * Waits for `getElements` to match, and fires an event on the last match, since a sheet renders after its screen.
 * The query runs again after the wait, because a snapshot can replace an element during any `await`.
 */
async function fireEventOnTopmost(getElements, eventName, ...eventArguments) {
  await waitFor(getElements);
  expectNamedControls();
  fireEvent(getElements().at(-1), eventName, ...eventArguments);
}

/** Waits for an enabled control and presses it. */
export function pressControl(role, name) {
  return fireEventOnTopmost(() => screen.getAllByRole(role, { name, disabled: false }), 'press');
}

export function pressButton(name) {
  return pressControl('button', name);
}

export function openTab(label) {
  return fireEventOnTopmost(() => screen.getAllByLabelText(new RegExp(`^${label} tab`)), 'press');
}

export function fillField(label, text) {
  return fireEventOnTopmost(() => screen.getAllByLabelText(label), 'changeText', text);
}

export async function signInWithPassword(email, password = testAccounts.password) {
  await fillField('Email', email);
  await fillField('Password', password);
  await pressButton('Sign in');
}

export async function chooseAirport(prompt, query, resultName) {
  await pressButton(new RegExp(`^${prompt}`));
  await fillField('City, airport or code', query);
  await pressButton(resultName);
}

export async function chooseDeparture(label, localTime) {
  await pressButton(new RegExp(`^${label}`));
  await fillField('Departure time', localTime);
  await pressButton('Done');
}

/** Opens the request form, and enters Teterboro to Aspen at `localTime`. */
export async function enterAspenRequest(localTime) {
  await pressButton('Schedule a flight');
  await chooseAirport('Flying from', 'teterboro', /KTEB/);
  await chooseAirport('Flying to', 'aspen', /KASE/);
  await chooseDeparture('Depart', localTime);
}

export async function openRequest(name) {
  await openTab('Trips');
  await pressControl('tab', 'Requests');
  await pressButton(name);
}

export async function openSettings() {
  await pressButton('Account');
  await pressButton('Profile Settings');
}

async function chooseDate(label, localDate) {
  await pressButton(label);
  await fillField(`${label} picker`, `${localDate}T12:00`);
  await pressButton('Done');
}

export async function enterPassenger({
  fullName = 'Sofia Lindqvist',
  dob = '1996-02-27',
  weight = '58',
  idNumber = 'L44710417',
} = {}) {
  await fillField('Full name', fullName);
  await chooseDate('Date of birth', dob);
  await fillField('Weight', weight);
  await fillField('ID number', idNumber);
  await chooseDate('Expiry date', '2099-01-01');
}

export async function openScanner() {
  await pressButton('Passengers');
  await pressButton(/James Whitmore/);
  await pressButton('Scan passport');
}

export async function takePhoto(expectedThumbnailName) {
  await pressButton('Take photo');
  await screen.findByLabelText(expectedThumbnailName);
}

export async function drawSignature(strokeLength) {
  const strokes = [
    [
      { x: 0, y: 0 },
      { x: strokeLength, y: 0 },
    ],
  ];
  fireEvent(await screen.findByLabelText('Signature pad'), 'change', { strokes, pngBase64: createSampleSignature() });
}

let clockSpy;
afterEach(() => clockSpy?.mockRestore());

/** Moves the phone's clock, and not the server's, until the test ends or the returned spy is restored. */
export function shiftClock(offsetMs) {
  const getRealTime = Date.now;
  clockSpy = jest.spyOn(Date, 'now').mockImplementation(() => getRealTime() + offsetMs);
  return clockSpy;
}

export function expectRecords(account, collectionName, expectedRecords) {
  return waitFor(async () => expect(await fetchUserRecords(account, collectionName)).toMatchObject(expectedRecords));
}

export function expectNoText(text) {
  return waitFor(() => expect(screen.queryAllByText(text).map(({ props }) => props.children)).toEqual([]));
}

export async function expectText(text) {
  expect(await screen.findAllByText(text)).not.toHaveLength(0);
  expectNamedControls();
}
