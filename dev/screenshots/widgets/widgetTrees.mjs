// Runs the production widget service in Node, and returns the view trees that it passes to each platform.
import { createRequire } from 'node:module';
import path from 'node:path';
import vm from 'node:vm';

import { transformAsync } from '@babel/core';

import { bundleModule } from './bundleModule.mjs';
import { evaluateLayout } from './iosExtension.mjs';
import { ROOT_DIRECTORY } from '../../server/environment.js';

const WIDGET_DIRECTORY = path.join(ROOT_DIRECTORY, 'src/widgets');
const requireModule = createRequire(import.meta.url);
const widgetNames = requireModule(path.join(WIDGET_DIRECTORY, 'widgetNames.json'));

/** `standIns` maps the name of each package that needs a phone to the exports that replace it. */
async function loadWidgetService(platform, standIns) {
  const caller = { name: 'metro', platform, supportsStaticESM: true };
  const babelPlugin = {
    name: 'babel',
    enforce: 'pre',
    transform: {
      filter: { id: /src\/widgets\/.*\.js$/ },
      handler: (source, filename) => transformAsync(source, { filename, caller }).then(({ code }) => code),
    },
  };
  const code = await bundleModule({
    entry: path.join(WIDGET_DIRECTORY, 'createWidgetService.js'),
    format: 'cjs',
    external: [...Object.keys(standIns), /^react($|\/)/],
    plugins: [babelPlugin],
    resolve: { extensions: [`.${platform}.js`, '.js'] },
  });
  const moduleExports = {};
  vm.compileFunction(code, ['exports', 'require'])(moduleExports, (name) => standIns[name] ?? requireModule(name));
  return moduleExports.createWidgetService({ storage: { setItem: async () => {} } });
}

/** Resolves with an async function from a snapshot and `{ size }` to the SwiftUI view tree. */
export async function createIosRenderer() {
  const widget = { updateTimeline: ([entry]) => Object.assign(widget, entry) };
  const service = await loadWidgetService('ios', {
    '@expo/ui/swift-ui': {},
    '@expo/ui/swift-ui/modifiers': {},
    'expo-asset': { Asset: { loadAsync: async (dataUri) => [{ localUri: dataUri }] } },
    'expo-file-system': { File: DataUriFile },
    'expo-widgets': { createWidget: (_name, layout) => Object.assign(widget, { layout }) },
  });
  return async (snapshot, { size }) => {
    await service.updateWidget([{ startsAt: Date.now(), snapshot }]);
    return evaluateLayout({ layout: widget.layout, props: widget.props, size });
  };
}

/** Resolves with an async function from a snapshot and `{ size, width, height }` to the Android view tree. */
export async function createAndroidRenderer() {
  let placedWidget;
  const AndroidWidget = {
    getWidgetInfo: async (widgetName) => (widgetName === placedWidget.widgetName ? [placedWidget] : []),
    drawWidgetById: ({ light }) => Object.assign(placedWidget, { tree: light }),
  };
  const service = await loadWidgetService('android', {
    'react-native': {
      AppRegistry: { registerHeadlessTask() {} },
      NativeModules: { AndroidWidget },
      Platform: { OS: 'android' },
      StyleSheet: { create: (styles) => styles },
    },
  });
  return async (snapshot, { size, width, height }) => {
    placedWidget = { widgetName: widgetNames.android[size], width, height };
    await service.updateWidget([{ startsAt: Date.now(), snapshot }]);
    return placedWidget.tree;
  };
}

/** A file whose content is its data URI, which a page can display. */
class DataUriFile {
  constructor(uri) {
    this.uri = uri;
  }

  copy(destination) {
    destination.uri = this.uri;
  }
}
