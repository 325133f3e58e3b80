import { quoteCellText } from './cellText.js';
import { listPossibleValues, selectConventions } from './conventions.js';
import { DATE_ORDERS, parseDateReadings } from './dateText.js';
import { formatFullDate } from '../dateFormat.js';
import { getLocalMonth } from '../localTime.js';

/** Returns the orders that the unambiguous dates allow, narrowed to those that put every date in `month`, if any do. */
function selectDateOrders(cellReadings, month) {
  const orders = selectConventions(DATE_ORDERS, cellReadings);
  const ordersWithinMonth = orders.filter((order) =>
    cellReadings.every((readings) => !readings[order] || getLocalMonth(readings[order]) === month),
  );
  return ordersWithinMonth.length > 0 ? ordersWithinMonth : orders;
}

/** Returns `{ date }`, or `{ problem }` to complete the sentence "The date … ". */
function resolveDate(readings, orders) {
  const dates = listPossibleValues(readings, orders);
  if (Object.keys(readings).length === 0) {
    return { problem: 'is not a valid date' };
  }
  if (dates.includes(undefined)) {
    return { problem: 'has its day and month in a different order from other rows' };
  }
  if (dates.length > 1) {
    return { problem: `is ambiguous: it could be ${dates.map((date) => formatFullDate(date)).join(' or ')}` };
  }
  return { date: dates[0] };
}

/** Adds `date` to each record: "YYYY-MM-DD", or null if it has none. A file has one date order. */
export function readDates(records, { month, reportError }) {
  const datedLines = records.filter(({ kind, dateText }) => kind === 'line' && dateText);
  const readingsByRecord = new Map(datedLines.map((record) => [record, parseDateReadings(record.dateText, month)]));
  const orders = selectDateOrders([...readingsByRecord.values()], month);

  return records.map((record) => {
    const readings = readingsByRecord.get(record);
    const { date = null, problem } = readings ? resolveDate(readings, orders) : {};
    if (problem) {
      reportError(record, `The date ${quoteCellText(record.dateText)} ${problem}. Write it like ${month}-15.`);
    }
    return { ...record, date };
  });
}
