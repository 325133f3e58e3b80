export function buildActiveSnapshot(overrides) {
  return {
    status: 'active',
    balanceLabel: '25',
    totalLabel: '50 h',
    availableFraction: 0.414,
    reservedFraction: 0.086,
    nextFlightLabel: 'Fri, Jan 15 · 9:30 AM EST',
    ...overrides,
  };
}

/** Returns a timeline that shows `snapshot` from now on. */
export function buildTimeline(snapshot) {
  return [{ startsAt: Date.now(), snapshot }];
}
