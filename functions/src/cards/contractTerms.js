import { formatMinutes } from '@aurelane/domain/duration';
import { formatAmount, formatPrice } from '@aurelane/domain/money';
import { formatCount } from '@aurelane/domain/text';

/** Returns the agreement that a member reads and signs: `{ title, sections: [{ heading, body }] }`. */
export function buildContractTerms(plan, memberName, operatorLegalName) {
  const { price, currency } = plan;
  const priceLines = price.lines.map((line) => `${line.description}: ${formatAmount(line.amountCents, currency)}.`);
  const sections = [
    [
      'The card',
      `${operatorLegalName} sells ${memberName} the ${plan.name} card: ${formatCount(plan.hours, 'flight hour')} at ${formatPrice(plan.hourlyRateCents, currency)} an hour.`,
    ],
    [
      'Price',
      `${priceLines.join(' ')} The total is ${formatAmount(price.totalCents, currency)}. The card becomes active when it is paid in full, and you may withdraw until you pay.`,
    ],
    [
      'Flight time and minimums',
      `Each flight counts its quoted time in the air plus ${plan.taxiMinutes} minutes of taxi, rounded up to a tenth of an hour. ` +
        `Each day of a trip on which you fly counts at least ${formatMinutes(plan.dailyMinimumMinutes)}. Every quote shows its hours before you accept it.`,
    ],
    [
      'Reserving and using hours',
      'Accepting a quote reserves its hours. When the flight is completed, exactly those hours are deducted. If the request or the flight is cancelled, they are released.',
    ],
    [
      'Validity',
      `The hours are valid for ${formatCount(plan.validityMonths, 'month')} from payment. After that, reserved hours can still be flown, and the rest lapse.`,
    ],
    [
      'Renewal',
      'You hold one card at a time. When this card is paid, any unexpired hours and all reservations on your current card move onto it, and take its expiry date.',
    ],
    ['Further terms', plan.additionalTerms],
  ];
  return {
    title: 'Jet Card agreement',
    sections: sections.filter(([, body]) => body).map(([heading, body]) => ({ heading, body })),
  };
}

/** Returns the plain text whose SHA-256 identifies the terms. */
export function serializeTerms({ title, sections }) {
  return [title, ...sections.flatMap(({ heading, body }) => [heading, body])].join('\n');
}
