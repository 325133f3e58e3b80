import { Asset } from 'expo-asset';
import { Directory } from 'expo-file-system';

import { writeCacheFile } from './nativeFileSystem';
import { requireNative } from './requireNative';
import { listNodes } from './widgetTree';
import widgetPlugins from '../../src/widgets/widgetPlugins.config';

const [CONFIGURED_WIDGET] = new Map(widgetPlugins).get('expo-widgets').widgets;

/** UserDefaults raises an exception for a value that a property list cannot hold. */
function assertPropertyList(value, keyPath) {
  if (value === null || value === undefined) {
    throw new TypeError(`${keyPath} must be a property list value, received ${value}`);
  }
  if (typeof value === 'object') {
    Object.entries(value).forEach(([key, child]) => assertPropertyList(child, `${keyPath}.${key}`));
  }
}

function listModifiers(nodes, type) {
  return nodes.flatMap(({ props }) => props.modifiers ?? []).filter(({ $type }) => $type === type);
}

/** Each fill is a two-colour gradient that turns transparent where it ends. The solid fill covers the reserved one. */
function measureBar(track) {
  const [filledFraction = 0, solidFraction = 0] = listModifiers(track.children, 'foregroundStyle')
    .filter(({ style }) => style.colors?.length === 2)
    .map(({ style }) => style.startPoint.x);
  return { solidFraction, filledFraction };
}

function inspectTree(tree) {
  const nodes = listNodes(tree);
  // A stack with no children has no width.
  const track = nodes.find(({ type, children }) => type === 'ZStackView' && children.length > 0);
  return {
    texts: nodes.flatMap(({ props }) => props.text ?? []),
    links: [
      ...listModifiers(nodes, 'widgetURL').map(({ url }) => url),
      ...nodes.flatMap(({ props }) => props.destination ?? []),
    ],
    accessibilityLabels: listModifiers(nodes, 'accessibilityLabel').map(({ label }) => label),
    bar: track && measureBar(track),
  };
}

/** The preset's asset module writes no file, so this one writes to the preset's in-memory file system. */
async function loadAsset() {
  return [{ localUri: writeCacheFile('ExponentAsset', 'image') }];
}

/** Replaces the ExpoWidgets native module, and evaluates what it stores as the widget extension does. */
export function installIosHost() {
  const { evaluateLayout } = requireNative('./dev/screenshots/widgets/iosExtension.mjs');
  const layouts = new Map();
  const timelines = new Map();

  class Widget {
    constructor(name, layout) {
      this.name = name;
      layouts.set(name, layout);
    }

    updateTimeline(entries) {
      assertPropertyList(entries, 'entries');
      timelines.set(this.name, entries);
    }
  }

  const appGroupDirectory = new Directory('file:///app-group/ExpoWidgets/');
  appGroupDirectory.create({ intermediates: true });
  globalThis.expo.modules.ExpoWidgets = { Widget, widgetsDirectory: appGroupDirectory.uri };
  Asset.loadAsync = loadAsset;

  return {
    inspectTree,
    clearWidgets: () => timelines.clear(),
    // WidgetKit selects the current entry whenever it draws.
    runPeriodicUpdate: async () => {},

    readTree(size, environment) {
      const { name } = CONFIGURED_WIDGET;
      const entries = timelines.get(name) ?? [];
      const entry = entries.findLast(({ timestamp }) => timestamp <= Date.now()) ?? entries[0];
      return evaluateLayout({ layout: layouts.get(name), props: entry?.props ?? {}, size, environment });
    },
  };
}
