import { createMemoryStorage } from '../support/memoryStorage';
import { buildActiveSnapshot, buildTimeline } from '../support/widgetBuilders';
import { readWidget, startWidgetService, widgetHost } from '../support/widgetHost';

const PUBLISHED_AT = Date.UTC(2027, 0, 10);
const DEPARTS_AT = Date.UTC(2027, 0, 15);
const EXPIRES_AT = Date.UTC(2027, 1, 1);

let storage;
let service;

async function readTextsAt(time) {
  Date.now.mockReturnValue(time);
  await widgetHost.runPeriodicUpdate();
  return (await readWidget('large')).texts;
}

beforeEach(async () => {
  jest.spyOn(Date, 'now').mockReturnValue(PUBLISHED_AT);
  storage = createMemoryStorage();
  service = startWidgetService(storage);
  await service.updateWidget([
    { startsAt: PUBLISHED_AT, snapshot: buildActiveSnapshot({ nextFlightLabel: 'Fri, Jan 15' }) },
    { startsAt: DEPARTS_AT, snapshot: buildActiveSnapshot({ nextFlightLabel: '' }) },
    { startsAt: EXPIRES_AT, snapshot: { status: 'noCard', nextFlightLabel: '' } },
  ]);
});

afterEach(() => Date.now.mockRestore());

describe('widget timeline', () => {
  it.each([
    ['the flight until it departs', DEPARTS_AT - 1, 'Fri, Jan 15'],
    ['no flight once it departs', DEPARTS_AT, 'None scheduled'],
    ['no card once it expires', EXPIRES_AT, 'No active card'],
    ['the first entry when the clock is set back', PUBLISHED_AT - 1, 'Fri, Jan 15'],
  ])('shows %s, after the publishing process has ended', async (_description, time, expectedText) => {
    startWidgetService(storage);

    expect(await readTextsAt(time)).toContain(expectedText);
  });

  it('drops the later entries of a replaced timeline', async () => {
    await service.updateWidget(buildTimeline({ status: 'signedOut' }));

    expect(await readTextsAt(EXPIRES_AT)).toContain('Sign in to see your Jet Card hours');
  });

  it('shows the last of two concurrent updates', async () => {
    await Promise.all(
      ['20', '15'].map((balanceLabel) => service.updateWidget(buildTimeline(buildActiveSnapshot({ balanceLabel })))),
    );

    expect((await readWidget('small')).texts).toContain('15');
  });

  it('rejects an empty timeline', async () => {
    await expect(service.updateWidget([])).rejects.toThrow('timeline must have at least 1 entry');
  });
});
