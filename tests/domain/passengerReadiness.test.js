import { findReadinessIssue } from '@aurelane/domain/passengerReadiness';

const DOMESTIC_LEG = { from: { country: 'US' }, to: { country: 'US' }, departLocalTime: '2027-03-15T09:00' };
const OVERNIGHT_LEG = {
  from: { country: 'US' },
  to: { country: 'GB' },
  departLocalTime: '2027-03-15T19:00',
  arriveLocalTime: '2027-03-16T05:40',
};

describe('findReadinessIssue', () => {
  it.each([
    ['a licence on a domestic leg', { idType: 'licence' }, DOMESTIC_LEG, undefined],
    ['an ID that expires on the day', { idExpiry: '2027-03-15' }, DOMESTIC_LEG, undefined],
    ['an ID that expires in the air', { idExpiry: '2027-03-15' }, OVERNIGHT_LEG, 'id-expires'],
    ['a licence on an international leg', { idType: 'licence' }, OVERNIGHT_LEG, 'passport-needed'],
    ['a passport a day short of six months', { idExpiry: '2027-09-15' }, OVERNIGHT_LEG, 'passport-validity'],
    ['a passport with six months left', { idExpiry: '2027-09-16' }, OVERNIGHT_LEG, undefined],
    ['no scan', { scans: [] }, DOMESTIC_LEG, 'no-scan'],
  ])('classifies %s', (_, overrides, leg, expectedCode) => {
    const idFields = { idType: 'passport', idExpiry: '2035-01-01', ...overrides };
    const passenger = { scans: [idFields], ...idFields };

    expect(findReadinessIssue(passenger, [leg])?.code).toBe(expectedCode);
  });
});
