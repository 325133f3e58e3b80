import { buildStatementCsv } from '@aurelane/domain/csvExport';

describe('buildStatementCsv', () => {
  const buildRow = (description) =>
    buildStatementCsv(
      [{ date: '2027-01-02', category: 'Fuel', description, vendor: '', amountCents: -150 }],
      'USD',
    ).split('\r\n')[1];

  it.each(['=SUM(A1)', '+1', '-2+3', '@cmd', '=1\n+2'])('keeps the description %j as text', (description) => {
    expect(buildRow(description)).toContain(`,"'${description}",`);
  });

  it('keeps a negative amount as a number', () => {
    expect(buildRow('Refund')).toBe('2027-01-02,Fuel,Refund,,-1.50,USD');
  });
});
