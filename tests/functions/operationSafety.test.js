import { isDeepStrictEqual } from 'node:util';

import { createAccount, getStaff } from '../support/accountBuilders';
import { callAs } from '../support/bookingBuilders';
import { requireNative } from '../support/requireNative';
import { fetchAccountData } from '../support/server';

const { exerciseOperations } = requireNative('./dev/server/seed/exerciseOperations.js');
const { OPERATIONS } = requireNative('./functions/src/operations.js');

const CUSTOMER_ROLES = ['client', 'member', 'owner'];
const OVERSIZED_TEXT = 'a'.repeat(1_000_004);
const outcomes = [];

/** Omits the notifications that triggers create, which can arrive during any later call. */
async function fetchSettledData(account) {
  return (await fetchAccountData(account)).filter(({ type }) => !['emptyLeg', 'message'].includes(type));
}

/** Returns one copy of `value` for each string in it, with that string replaced. */
function listStringVariants(value, replacement) {
  if (typeof value === 'string') {
    return [replacement];
  }
  return Object.entries(value ?? {}).flatMap(([key, child]) =>
    listStringVariants(child, replacement).map((variant) =>
      Object.assign(Array.isArray(value) ? [...value] : { ...value }, { [key]: variant }),
    ),
  );
}

beforeAll(async () => {
  const [customer, stranger, staff] = await Promise.all([
    createAccount({ roles: CUSTOMER_ROLES }),
    createAccount({ roles: CUSTOMER_ROLES }),
    getStaff(),
  ]);
  let accountData = await fetchSettledData(customer);

  const createCaller = (caller) => async (name, input) => {
    const strangerError = await callAs(stranger, name, input).then(
      () => null,
      (error) => error,
    );
    const isChangedByStranger = !isDeepStrictEqual(await fetchSettledData(customer), accountData);

    const result = await callAs(caller, name, input);
    accountData = await fetchSettledData(customer);
    const repeatedResult = await callAs(caller, name, input);
    const isChangedByRepeat = !isDeepStrictEqual(
      [repeatedResult, await fetchSettledData(customer)],
      [result, accountData],
    );

    outcomes.push({ name, input, strangerError, isChangedByStranger, isChangedByRepeat });
    return result;
  };
  await exerciseOperations({
    userId: customer.userId,
    callAsCustomer: createCaller(customer),
    callAsStaff: createCaller(staff),
  });
}, 300_000);

const listNames = (isMatch) => outcomes.filter(isMatch).map(({ name }) => name);

describe('every signed-in operation', () => {
  it('is exercised', () => {
    expect(new Set(listNames(() => true))).toEqual(
      new Set(Object.keys(OPERATIONS).filter((name) => !OPERATIONS[name].isPublic)),
    );
  });

  it('gives the same result and changes nothing when it is repeated', () => {
    expect(listNames((outcome) => outcome.isChangedByRepeat)).toEqual([]);
  });

  it('changes nothing when another user sends the same input', () => {
    expect(listNames((outcome) => outcome.isChangedByStranger)).toEqual([]);
  });

  it('refuses another user only with a coded error', () => {
    expect(listNames(({ strangerError }) => strangerError && !strangerError.details?.reason)).toEqual([]);
  });

  it.each([
    ['an oversized string', OVERSIZED_TEXT],
    ['an object', { nested: true }],
  ])('rejects %s in place of any string', (_, replacement) => {
    const acceptsVariant = ({ name, input }) => {
      const { schema } = OPERATIONS[name];
      return listStringVariants(schema.parse(input), replacement).some((variant) => schema.safeParse(variant).success);
    };

    expect(listNames(acceptsVariant)).toEqual([]);
  });
});
