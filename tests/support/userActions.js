import { fireEvent, screen } from '@testing-library/react-native';

import testAccounts from '../../dev/testAccounts.json';

/** Waits for an enabled control and presses it. A sheet renders after its screen, so the last match is on top. */
export async function pressControl(role, name) {
  fireEvent.press((await screen.findAllByRole(role, { name, disabled: false })).at(-1));
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function openTab(label) {
  fireEvent.press(await screen.findByLabelText(new RegExp(`^${label} tab`)));
}

export async function fillField(label, text) {
  const matches = await screen.findAllByLabelText(label);
  fireEvent.changeText(matches.at(-1), text);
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

export async function expectText(text) {
  expect(await screen.findAllByText(text)).not.toHaveLength(0);
}
