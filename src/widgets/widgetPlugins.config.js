const widgetNames = require('./widgetNames.json');

// Android's minimum. A later timeline entry appears at the first periodic update after its startsAt.
const ANDROID_UPDATE_PERIOD_MS = 30 * 60 * 1000;

const iosWidget = {
  name: widgetNames.ios,
  displayName: 'Jet Card',
  description: 'Your remaining hours, with your concierge one tap away.',
  ios: { supportedFamilies: ['systemSmall', 'systemMedium', 'systemLarge'] },
};

const ANDROID_OPTIONS_BY_SIZE = {
  small: {
    label: 'Jet Card',
    description: 'Your remaining hours.',
    minWidth: '110dp',
    minHeight: '110dp',
    targetCellWidth: 2,
    targetCellHeight: 2,
  },
  medium: {
    label: 'Jet Card and concierge',
    description: 'Your remaining hours, with your concierge one tap away.',
    minWidth: '250dp',
    minHeight: '110dp',
    targetCellWidth: 4,
    targetCellHeight: 2,
  },
  large: {
    label: 'Jet Card and next flight',
    description: 'Your remaining hours and next departure, with your concierge one tap away.',
    minWidth: '250dp',
    minHeight: '250dp',
    targetCellWidth: 4,
    targetCellHeight: 3,
  },
};

const androidWidgets = Object.entries(ANDROID_OPTIONS_BY_SIZE).map(([size, options]) => ({
  ...options,
  name: widgetNames.android[size],
  previewImage: `./assets/widget-preview-${size}.png`,
  resizeMode: 'horizontal|vertical',
  updatePeriodMillis: ANDROID_UPDATE_PERIOD_MS,
}));

module.exports = [
  ['expo-widgets', { widgets: [iosWidget] }],
  ['react-native-android-widget', { widgets: androidWidgets }],
];
