import { AppRegistry, NativeModules } from 'react-native';

import { listNodes } from './widgetTree';
import widgetNames from '../../src/widgets/widgetNames.json';
import widgetPlugins from '../../src/widgets/widgetPlugins.config';

const TASK_NAME = 'RNWidgetBackgroundTask';

// One instance of each configured widget, at its minimum size.
const PLACED_WIDGETS = new Map(widgetPlugins).get('react-native-android-widget').widgets.map((widget, index) => ({
  widgetName: widget.name,
  widgetId: index,
  width: parseInt(widget.minWidth, 10),
  height: parseInt(widget.minHeight, 10),
}));

// The native side truncates each weight to an integer.
const sumWeights = (segments) => segments.reduce((sum, { props }) => sum + Math.trunc(props.weight ?? 0), 0);

function measureBar({ children: segments }) {
  const solidWeight = sumWeights(segments.filter(({ props }) => props.backgroundGradient));
  const hatchedWeight = sumWeights(segments.filter(({ children }) => children.length > 0));
  const totalWeight = sumWeights(segments);
  return { solidFraction: solidWeight / totalWeight, filledFraction: (solidWeight + hatchedWeight) / totalWeight };
}

function inspectTree(tree) {
  const nodes = listNodes(tree);
  const linkNodes = nodes.filter(({ props }) => props.clickAction === 'OPEN_URI');
  const track = nodes.find(({ props }) => props.overflow === 'hidden');
  return {
    texts: nodes.flatMap(({ props }) => props.text ?? []),
    links: linkNodes.map(({ props }) => props.clickActionData.uri),
    // The native side drops the label of a nested view that is not clickable.
    accessibilityLabels: linkNodes.map(({ props }) => props.accessibilityLabel),
    bar: track && measureBar(track),
  };
}

/** Replaces the AndroidWidget native module, and starts the headless task as the launcher does. */
export function installAndroidHost() {
  const trees = new Map();
  const taskProviders = new Map();

  NativeModules.AndroidWidget = {
    getWidgetInfo: async (name) => PLACED_WIDGETS.filter(({ widgetName }) => widgetName === name),
    drawWidgetById: ({ light }, widgetName) => trees.set(widgetName, light),
  };
  AppRegistry.registerHeadlessTask = (name, provider) => taskProviders.set(name, provider);

  function runTask(widgetAction) {
    const task = taskProviders.get(TASK_NAME)();
    return Promise.all(PLACED_WIDGETS.map((widgetInfo) => task({ ...widgetInfo, widgetAction })));
  }

  return {
    inspectTree,
    clearWidgets: () => trees.clear(),
    runPeriodicUpdate: () => runTask('WIDGET_UPDATE'),

    async readTree(size) {
      if (trees.size === 0) {
        await runTask('WIDGET_ADDED');
      }
      return trees.get(widgetNames.android[size]);
    },
  };
}
