import { formatClockTime, formatFullDate } from '@aurelane/domain/dateFormat';
import { convertInstantToLocalTime } from '@aurelane/domain/localTime';

export function createCustomerField(label, customer) {
  return { label, value: customer.name, detail: customer.email };
}

export function createOperatorField(label, operator) {
  return { label, value: operator.legalName, detail: operator.address };
}

export function createInstantField(label, instant) {
  const utcTime = convertInstantToLocalTime(instant, 'UTC');
  return { label, value: formatFullDate(utcTime), detail: `${formatClockTime(utcTime)} UTC` };
}
