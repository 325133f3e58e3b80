import { createMemoryStorage } from '../support/memoryStorage';
import { buildActiveSnapshot, buildTimeline } from '../support/widgetBuilders';
import { readWidget, startWidgetService, widgetHost } from '../support/widgetHost';

const SIZES = ['small', 'medium', 'large'];
const ALL_LINKS = ['aurelane://jet-card', 'aurelane://call', 'aurelane://messages'];
const BALANCE_TEXTS = ['JET CARD', '25', 'h', 'of 50 h remaining'];

let service;
const publishSnapshot = (snapshot) => service.updateWidget(buildTimeline(snapshot));
const inspectWidget = async (size) => widgetHost.inspectTree(await widgetHost.readTree(size));

beforeEach(() => {
  widgetHost.clearWidgets();
  service = startWidgetService(createMemoryStorage());
});

describe('widget with an active card', () => {
  it.each([
    ['small', BALANCE_TEXTS],
    ['medium', [...BALANCE_TEXTS, 'Call', 'Message']],
    ['large', [...BALANCE_TEXTS, 'NEXT FLIGHT', 'Fri, Jan 15 · 9:30 AM EST', 'Call', 'Message']],
  ])('shows the text of the %s size', async (size, expectedTexts) => {
    await publishSnapshot(buildActiveSnapshot());

    expect((await readWidget(size)).texts).toEqual(expectedTexts);
  });

  it.each([
    ['small', ['aurelane://jet-card']],
    ['medium', ALL_LINKS],
    ['large', ALL_LINKS],
  ])('has the links of the %s size', async (size, expectedLinks) => {
    await publishSnapshot(buildActiveSnapshot());

    expect((await readWidget(size)).links).toEqual(expectedLinks);
  });

  it.each(SIZES)('fills the %s bar with the available and reserved hours', async (size) => {
    await publishSnapshot(buildActiveSnapshot({ availableFraction: 0.414, reservedFraction: 0.086 }));

    expect((await readWidget(size)).barFraction).toBeCloseTo(0.5, 3);
  });

  it.each([
    [0, 0],
    [1, 0],
    [0, 1],
    [1 / 3, 2 / 3],
  ])('draws availableFraction %d and reservedFraction %d', async (availableFraction, reservedFraction) => {
    await publishSnapshot(buildActiveSnapshot({ availableFraction, reservedFraction }));

    expect((await inspectWidget('small')).bar).toEqual({
      solidFraction: expect.closeTo(availableFraction, 3),
      filledFraction: expect.closeTo(availableFraction + reservedFraction, 3),
    });
  });

  it('says so when no flight is scheduled', async () => {
    await publishSnapshot(buildActiveSnapshot({ nextFlightLabel: '' }));

    expect((await readWidget('large')).texts).toContain('None scheduled');
  });

  it('labels the balance, the flight and both links for a screen reader', async () => {
    await publishSnapshot(buildActiveSnapshot());

    expect((await inspectWidget('large')).accessibilityLabels.join(' ')).toBe(
      'Jet Card: 25 of 50 hours remaining. Includes reserved hours. Next flight: Fri, Jan 15, 9:30 AM EST. ' +
        'Call your concierge Message your concierge',
    );
  });

  it('announces only the balance in the small size with no reserved hours', async () => {
    await publishSnapshot(buildActiveSnapshot({ reservedFraction: 0 }));

    expect((await inspectWidget('small')).accessibilityLabels).toEqual(['Jet Card: 25 of 50 hours remaining.']);
  });
});

describe('widget with no card', () => {
  beforeEach(() => publishSnapshot({ status: 'noCard', nextFlightLabel: 'Mon, Feb 1 · 8:00 AM PST' }));

  it.each(SIZES)('shows a message and no bar in the %s size', async (size) => {
    expect(await readWidget(size)).toMatchObject({
      texts: expect.arrayContaining(['No active card']),
      barFraction: null,
    });
  });

  it.each(['medium', 'large'])('keeps Call and Message in the %s size', async (size) => {
    expect((await readWidget(size)).links).toEqual(ALL_LINKS);
  });

  it('keeps the next flight in the large size', async () => {
    expect((await readWidget('large')).texts).toContain('Mon, Feb 1 · 8:00 AM PST');
  });
});

describe.each(SIZES)('signed-out %s widget', (size) => {
  it('shows nothing from the previous account', async () => {
    await publishSnapshot(buildActiveSnapshot());
    await readWidget(size);

    await publishSnapshot({ status: 'signedOut' });

    expect(await readWidget(size)).toEqual({
      texts: ['Aurelane', 'Sign in to see your Jet Card hours'],
      links: ['aurelane://jet-card'],
      barFraction: null,
    });
  });

  it('is what appears before the first update', async () => {
    const initialWidget = await inspectWidget(size);

    await publishSnapshot({ status: 'signedOut' });

    expect(initialWidget).toEqual(await inspectWidget(size));
  });
});
