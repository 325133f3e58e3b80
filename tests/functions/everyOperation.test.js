import { createAccount } from '../support/accountBuilders';
import { requireNative } from '../support/requireNative';
import { expectRefusal, invokeOperation } from '../support/server';

const { OPERATIONS } = requireNative('./functions/src/operations.js');
const { createFunctions } = requireNative('./functions/src/createFunctions.js');

const operationNames = Object.keys(OPERATIONS);
const privateNames = operationNames.filter((name) => !OPERATIONS[name].isPublic);
let client;
let accountWithEveryRole;

beforeAll(async () => {
  client = await createAccount();
  accountWithEveryRole = await createAccount({ roles: ['client', 'member', 'owner', 'staff'] });
});

describe('every operation', () => {
  it('needs sign-in, except the two that sign in', () => {
    expect(operationNames.filter((name) => OPERATIONS[name].isPublic)).toEqual(['issueLoginCode', 'verifyLoginCode']);
  });

  it.each(privateNames)('%s refuses a signed-out caller', async (name) => {
    await expectRefusal(invokeOperation(name, null, {}), 'unauthenticated');
  });

  it.each(privateNames)('%s refuses a self-registered caller', async (name) => {
    await expectRefusal(invokeOperation(name, { userId: 'self-registered', roles: [] }, {}), 'account-inactive');
  });

  it.each(privateNames.filter((name) => !OPERATIONS[name].roles.includes('client')))(
    '%s refuses a charter client',
    async (name) => {
      await expectRefusal(invokeOperation(name, client, {}), 'role-required');
    },
  );

  it.each(operationNames)('%s refuses input that is not an object', async (name) => {
    await expectRefusal(invokeOperation(name, accountWithEveryRole, 'text'), 'invalid-input');
  });

  it.each(['../other/quotes/id', 'x'.repeat(200), '__name__', ''])('refuses the ID "%s"', async (quoteId) => {
    await expectRefusal(invokeOperation('acceptQuote', client, { quoteId }), 'invalid-input');
  });
});

describe('entry points', () => {
  it.each(['./functions/index.js', './dev/server/index.cjs'])('%s exports every function', (entryPath) => {
    expect(Object.keys(requireNative(entryPath)).sort()).toEqual(Object.keys(createFunctions()).sort());
  });
});
