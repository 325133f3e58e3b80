import { createPublisher } from './createPublisher';
import { describeSnapshot } from './describeSnapshot';

/** Call once from the entry module: Android starts its widget task without mounting React. */
export function createWidgetService({ storage }) {
  const publishEntries = createPublisher({ storage });

  return {
    /** `timeline` is a non-empty array of `{ startsAt, snapshot }` in time order, with the first entry starting now. */
    async updateWidget(timeline) {
      if (timeline.length === 0) {
        throw new RangeError('timeline must have at least 1 entry, received 0');
      }
      await publishEntries(
        timeline.map(({ startsAt, snapshot }) => ({ startsAt, content: describeSnapshot(snapshot) })),
      );
    },
  };
}
