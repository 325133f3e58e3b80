// Import this module before src/widgets: the widget libraries look up their native modules when they load.
import { Platform } from 'react-native';

import { installAndroidHost } from './widgetHostAndroid';
import { installIosHost } from './widgetHostIos';

/** The current platform's home screen, with one widget of each size. */
export const widgetHost = Platform.OS === 'ios' ? installIosHost() : installAndroidHost();

/**
 * Resolves with what the 'small', 'medium' or 'large' widget shows. `barFraction` is the solid and reserved share of
 * the bar, or null without a bar.
 */
export async function readWidget(size) {
  const { texts, links, bar } = widgetHost.inspectTree(await widgetHost.readTree(size));
  return { texts, links, barFraction: bar?.filledFraction ?? null };
}

/** Creates the production service, as a launch of the app does. It is loaded here so that import order cannot matter. */
export function startWidgetService(storage) {
  return require('../../src/widgets/createWidgetService').createWidgetService({ storage });
}
