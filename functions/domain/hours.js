import { formatNumber } from './text.js';

// Hours have at most two decimals. Each result is rounded because `3.3 - 1.1 >= 2.2` is false in floating point.
export function roundHours(hours) {
  // Adding zero turns −0 into 0.
  return Math.round(hours * 100) / 100 + 0;
}

export function addHours(...hourValues) {
  return roundHours(hourValues.reduce((sum, hours) => sum + hours, 0));
}

export function subtractHours(hours, subtractedHours) {
  return roundHours(hours - subtractedHours);
}

export function formatHours(hours) {
  return `${hours < 0 ? '−' : ''}${formatNumber(Math.abs(hours))} h`;
}

export function formatSignedHours(hours) {
  return `${hours > 0 ? '+' : ''}${formatHours(hours)}`;
}
