// Evaluates a serialized layout as the iOS widget extension does: in an empty context, after expo-widgets' own runtime.
import { createRequire } from 'node:module';
import path from 'node:path';
import vm from 'node:vm';

import { bundleModule } from './bundleModule.mjs';

const RUNTIME_DIRECTORY = path.join(createRequire(import.meta.url).resolve('expo-widgets/package.json'), '../bundle');
const FAMILIES_BY_SIZE = { small: 'systemSmall', medium: 'systemMedium', large: 'systemLarge' };
const DEFAULT_ENVIRONMENT = {
  widgetRenderingMode: 'fullColor',
  widgetContentMargins: { top: 16, bottom: 16, leading: 16, trailing: 16 },
};

// The stubs of expo-widgets/metro.config.js, which builds this runtime for the extension.
const RUNTIME_MODULES = [
  [/^expo$/, 'expo-stub.ts'],
  [/^expo-modules-core$/, 'expo-modules-core-stub.ts'],
  [/^react$/, 'react-stub.ts'],
  [/^react\/jsx(-dev)?-runtime$/, 'jsx-runtime-stub.ts'],
  [/^react-native.*/, 'react-native-stub.ts'],
];

let runtimeCodePromise;

function bundleRuntime() {
  return bundleModule({
    entry: path.join(RUNTIME_DIRECTORY, 'index.ts'),
    format: 'iife',
    resolve: {
      alias: RUNTIME_MODULES.map(([find, fileName]) => ({ find, replacement: path.join(RUNTIME_DIRECTORY, fileName) })),
    },
  });
}

/** Converts an element to `{ type, props, children }`. The extension ignores children that are not elements. */
function convertElement({ type, props: { children, ...props } }) {
  return {
    type,
    props,
    children: [children]
      .flat(Infinity)
      .filter((child) => child?.type)
      .map(convertElement),
  };
}

/** Resolves with the view tree of `layout`. `environment` overrides WidgetKit's values for a default Home Screen. */
export async function evaluateLayout({ layout, props, size, environment }) {
  runtimeCodePromise ??= bundleRuntime();
  const context = vm.createContext();
  vm.runInContext(await runtimeCodePromise, context);
  context.__expoWidgetLayout = vm.runInContext(`(${layout})`, context);
  return convertElement(
    context.__expoWidgetRender(props, { ...DEFAULT_ENVIRONMENT, widgetFamily: FAMILIES_BY_SIZE[size], ...environment }),
  );
}
