import { createSubmissionSchema } from '@aurelane/domain/flightRequest';

const schema = createSubmissionSchema(Date.parse('2027-01-10T17:00Z'));
const buildLeg = (departLocalTime, fromIdent = 'KTEB', toIdent = 'KASE') => ({ fromIdent, toIdent, departLocalTime });
const buildLegs = (legCount) => Array.from({ length: legCount }, (_, index) => buildLeg(`2027-02-0${index + 1}T09:00`));

function listInvalidFields(overrides) {
  const result = schema.safeParse({ requestId: 'request', legs: buildLegs(1), paxCount: 2, ...overrides });
  return [...new Set(result.error?.issues.map((issue) => issue.path.join('.')))];
}

describe('createSubmissionSchema', () => {
  it.each([
    ['six legs', { legs: buildLegs(6) }],
    ['19 passengers', { paxCount: 19 }],
    ['a departure exactly two hours ahead', { legs: [buildLeg('2027-01-10T14:00')] }],
    [
      'a later leg with an earlier local date',
      { legs: [buildLeg('2027-03-25T10:00', 'RJTT', 'PHNL'), buildLeg('2027-03-24T23:30', 'PHNL', 'KVNY')] },
    ],
  ])('accepts %s', (_, overrides) => {
    expect(listInvalidFields(overrides)).toEqual([]);
  });

  it.each([
    ['no legs', { legs: [] }, 'legs'],
    ['seven legs', { legs: buildLegs(7) }, 'legs'],
    ['seven null legs', { legs: Array(7).fill(null) }, 'legs'],
    ['a null leg', { legs: [null] }, 'legs.0'],
    ['no passengers', { paxCount: 0 }, 'paxCount'],
    ['20 passengers', { paxCount: 20 }, 'paxCount'],
    ['more names than passengers', { paxCount: 1, passengerIds: ['a', 'b'] }, 'paxCount'],
    ['4,001 characters of notes', { notes: 'x'.repeat(4001) }, 'notes'],
    ['one airport twice', { legs: [buildLeg('2027-02-01T09:00', 'KTEB', 'KTEB')] }, 'legs.0.toIdent'],
    ['an unknown airport', { legs: [buildLeg('2027-02-01T09:00', 'NOWHERE')] }, 'legs.0.fromIdent'],
    ['30 February', { legs: [buildLeg('2027-02-30T09:00')] }, 'legs.0.departLocalTime'],
    ['a time with a zone', { legs: [buildLeg('2027-02-01T09:00Z')] }, 'legs.0.departLocalTime'],
    ['a departure 119 minutes ahead', { legs: [buildLeg('2027-01-10T13:59')] }, 'legs.0.departLocalTime'],
    ['legs out of order', { legs: buildLegs(2).reverse() }, 'legs.1.departLocalTime'],
  ])('rejects %s', (_, overrides, expectedField) => {
    expect(listInvalidFields(overrides)).toEqual([expectedField]);
  });
});
