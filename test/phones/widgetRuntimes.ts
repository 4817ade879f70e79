import { createRequire } from 'node:module';
import path from 'node:path';
import { createContext, runInContext } from 'node:vm';
import { buildSync } from 'esbuild';
import ts from 'typescript';
import { APP } from './expo';

const require = createRequire(import.meta.url);

function stringsIn(node: ts.Node): string[] {
  return ts.isStringLiteralLike(node) ? [node.text] : node.getChildren().flatMap(stringsIn);
}

/** The layout as the iOS bundle carries it, in the bare runtime that the widget extension gives it. */
export function iosWidgetRenderer(bundle: string) {
  const module = bundle.split('\n').find((line) => line.includes('circularCapacity'))!;
  const layout = stringsIn(ts.createSourceFile('module.js', module, ts.ScriptTarget.Latest, true)).find(
    (text) => text.startsWith('function'),
  );
  const runtime = path.join(path.dirname(require.resolve('expo-widgets/package.json')), 'bundle');
  const stub = (name: string) => path.join(runtime, `${name}-stub.ts`);
  const { outputFiles } = buildSync({
    entryPoints: [path.join(runtime, 'index.ts')],
    bundle: true,
    write: false,
    jsx: 'automatic',
    format: 'cjs',
    external: ['expo', 'expo-modules-core', 'react', 'react-native', 'react-native-*'],
  });
  const context = createContext({ __DEV__: false });
  const run = (code: string) => {
    const loaded = { exports: {} };
    runInContext(`(function (module, require) {${code}\n})`, context)(loaded, load);
    return loaded.exports;
  };
  const stubs = new Map<string, object>();
  const load = (name: string) => stubs.get(name) ?? {};
  for (const name of ['expo', 'expo-modules-core', 'react', 'react/jsx-runtime', 'react-native']) {
    const built = buildSync({
      entryPoints: [stub(path.basename(name))],
      bundle: true,
      write: false,
      format: 'cjs',
    });
    stubs.set(name, run(built.outputFiles[0].text));
  }
  run(outputFiles[0].text);
  runInContext(`globalThis.__expoWidgetLayout = (${layout})`, context);
  return context.__expoWidgetRender as (props: object, environment: object) => object;
}

/** The Android surface and its library's JavaScript, over a native module that records what it is sent. */
export function androidWidgetHost() {
  const drawn: { name: string; pictures: { light: object; dark: object } }[] = [];
  let task!: (event: object) => Promise<void>;
  const reactNative = {
    Platform: { OS: 'android' },
    StyleSheet: { create: (styles: object) => styles },
    AppRegistry: { registerHeadlessTask: (_key: string, provide: () => typeof task) => (task = provide()) },
    NativeModules: {
      AndroidWidget: {
        getWidgetInfo: async (widgetName: string) => [{ widgetName, widgetId: 1 }],
        drawWidgetById: (pictures: never, name: string) => drawn.push({ name, pictures }),
      },
    },
  };
  const { outputFiles } = buildSync({
    entryPoints: [path.join(APP, 'src/widget/androidSurface.tsx')],
    bundle: true,
    write: false,
    format: 'cjs',
    tsconfigRaw: { compilerOptions: { jsx: 'react-jsx' } },
    external: ['react', 'react-native'],
  });
  const loaded = { exports: {} as typeof import('../../app/src/widget/androidSurface') };
  const load = (name: string) => (name === 'react-native' ? reactNative : require(name));
  new Function('module', 'require', outputFiles[0].text)(loaded, load);
  return { surface: loaded.exports.androidSurface, drawn, send: (event: object) => task(event) };
}
