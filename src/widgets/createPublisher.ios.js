import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { createWidget, widgetsDirectory } from 'expo-widgets';

import JetCardWidget from './ios/JetCardWidget';
import widgetNames from './widgetNames.json';
import markImage from '../../assets/widget-mark.png';
import { logFailure } from '../utils/logFailure';

/** The extension cannot read the app's assets. Resolves with the shared copy's URI, or '' if the copy fails. */
async function copyMarkToAppGroup() {
  try {
    const [asset] = await Asset.loadAsync(markImage);
    const sharedFile = new File(widgetsDirectory, 'widget-mark.png');
    await new File(asset.localUri).copy(sharedFile, { overwrite: true });
    return sharedFile.uri;
  } catch (error) {
    logFailure('Widget mark copy')(error);
    return '';
  }
}

/** Returns a function that passes `{ startsAt, content }` entries to WidgetKit, which switches between them itself. */
export function createPublisher() {
  const widget = createWidget(widgetNames.ios, JetCardWidget);
  const markUriPromise = copyMarkToAppGroup();

  return async function publishEntries(entries) {
    const markUri = await markUriPromise;
    widget.updateTimeline(
      entries.map(({ startsAt, content }) => ({ date: new Date(startsAt), props: { content, markUri } })),
    );
  };
}
