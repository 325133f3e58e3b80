// The Android implementation. Metro selects createPublisher.ios.js for iOS.
import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';

import JetCardWidget from './android/JetCardWidget';
import { describeSnapshot } from './describeSnapshot';
import widgetNames from './widgetNames.json';
import { logFailure } from '../utils/logFailure';

const STORAGE_NAME = 'widgetEntries';

function getCurrentContent(entries) {
  if (!entries) {
    return describeSnapshot({ status: 'signedOut' });
  }
  // No entry has started if the phone's clock was set back.
  return (entries.findLast(({ startsAt }) => startsAt <= Date.now()) ?? entries[0]).content;
}

function renderEntries(entries, { widgetName, width }) {
  const size = Object.keys(widgetNames.android).find((key) => widgetNames.android[key] === widgetName);
  return <JetCardWidget content={getCurrentContent(entries)} size={size} width={width} />;
}

/**
 * Returns a function that draws and stores `{ startsAt, content }` entries. Android has no widget timeline, so a
 * headless task redraws from `storage` periodically, and when a widget is added or resized.
 */
export function createPublisher({ storage }) {
  let publishedEntries = null;

  registerWidgetTaskHandler(({ widgetInfo, renderWidget }) =>
    storage
      .getItem(STORAGE_NAME)
      // Entries published during the read are newer than its result.
      .then((storedEntries) => renderWidget(renderEntries(publishedEntries ?? storedEntries, widgetInfo)))
      .catch(logFailure('Widget redraw')),
  );

  const redrawWidget = (widgetName) =>
    requestWidgetUpdate({ widgetName, renderWidget: (widgetInfo) => renderEntries(publishedEntries, widgetInfo) });

  return async function publishEntries(entries) {
    publishedEntries = entries;
    await Promise.all([
      storage.setItem(STORAGE_NAME, entries),
      ...Object.values(widgetNames.android).map(redrawWidget),
    ]);
  };
}
