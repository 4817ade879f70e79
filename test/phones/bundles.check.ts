import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { describe, expect, it, vi } from 'vitest';
import { faceOf } from '../../app/src/widget/face';
import { LOOK } from '../../app/src/widget/look';
import { ANDROID_WIDGETS, FORTUNE_LINK } from '../../app/src/widget/names';
import { APP, HOST, runExpo, scratchFolder } from './expo';
import { androidWidgetHost, iosWidgetRenderer } from './widgetRuntimes';

const output = scratchFolder();
// Hermes's compiler has no build for Linux on Arm.
const flags = '--platform all --source-maps --no-bytecode --max-workers 2'.split(' ');
await runExpo('cli', ['export', ...flags, '--output-dir', output], APP);

const read = (file: string) => readFileSync(path.join(output, file), 'utf8');

function bundleOf(platform: string, includes = (_file: string) => true) {
  const folder = `_expo/static/js/${platform}`;
  const files = readdirSync(path.join(output, folder))
    .map((name) => `${folder}/${name}`)
    .filter((file) => file.endsWith('.js') && includes(file));
  return {
    code: files.map(read).join('\n'),
    sources: files.flatMap((file): string[] => JSON.parse(read(`${file}.map`)).sources),
  };
}

const bundles = {
  android: bundleOf('android'),
  ios: bundleOf('ios'),
  web: bundleOf('web'),
  'web at start-up': bundleOf('web', (file) => read('index.html').includes(file)),
};
const sourcesIn = (name: keyof typeof bundles, pattern: RegExp) =>
  bundles[name].sources.filter((source) => pattern.test(source));

const kilobytes = (bytes: Buffer) => Math.round(bytes.length / 1000);
console.table(
  Object.entries(bundles).map(([bundle, { code }]) => ({
    bundle,
    kB: kilobytes(Buffer.from(code)),
    'kB gzipped': kilobytes(gzipSync(code)),
  })),
);

it.each(['android', 'ios', 'web'] as const)(
  '%s holds the production entry, and nothing of dev/ or test/',
  (name) => {
    expect(bundles[name].sources).toContain('/app/index.ts');
    expect(sourcesIn(name, /^\/(dev|test|bench|server)\/|@dalmasil\/(dev|server)|\.test\.tsx?$/)).toEqual([]);
    expect(bundles[name].code.includes(HOST)).toBe(true);
  },
);

// Metro loads at start-up whatever two lazy chunks share, so each of these must be reached from only one.
it.each([
  ['face detector', /^\/packages\/face-check\//],
  ['tarot deck', /^\/packages\/tarot\/|^\/app\/assets\/tarot\//],
  ['glossary', /^\/packages\/saju\/.*glossary/],
  ['gesture libraries', /\/react-native-(reanimated|worklets|gesture-handler)\//],
  ['Markdown parser', /\/markdown-it\//],
  ['form library', /\/react-hook-form\//],
])('the web starts without the %s', (_name, pattern) => {
  expect(sourcesIn('web', pattern)).not.toEqual([]);
  expect(sourcesIn('web at start-up', pattern)).toEqual([]);
});

it.each([
  ['expo-widgets', ['ios']],
  ['react-native-android-widget', ['android']],
  ['expo-background-task', ['android', 'ios']],
  ['expo-notifications', ['android', 'ios']],
])('%s is bundled only for %j', (library, platforms) => {
  const holders = Object.entries(bundles).filter(([, { sources }]) =>
    sources.some((source) => source.includes(`/${library}/`)),
  );
  expect(holders.map(([name]) => name)).toEqual(platforms);
});

const headline = { ko: '말을 꺼내기 좋은 날', en: 'A good day to speak up' };
const entry = {
  profileId: '',
  date: '2027-03-09',
  score: 72,
  headline,
  luckyColor: 'green',
  luckyDirection: 'east',
} as const;

describe.each([
  ['an entry', faceOf({ entry, locale: 'en' }), ['"text":"72"', 'Mar 9"', `"text":"${headline.en}"`]],
  ['no entry', faceOf({ entry: null, locale: 'en' }), ['"text":"Tap to see your daily fortune"']],
])('with %s', (_name, face, texts) => {
  function expectDrawn(tree: object, scheme: 'light' | 'dark') {
    for (const part of [...texts, face.spoken, FORTUNE_LINK, LOOK[scheme].to])
      expect(JSON.stringify(tree)).toContain(part);
  }

  it.each(['systemSmall', 'systemMedium'])('the iOS layout runs by itself as %s', (widgetFamily) => {
    const render = iosWidgetRenderer(bundles.ios.code);
    for (const colorScheme of ['light', 'dark'] as const) {
      expectDrawn(
        render({ face, look: LOOK, link: FORTUNE_LINK }, { widgetFamily, colorScheme }),
        colorScheme,
      );
    }
    expect(render({}, { widgetFamily })).toMatchObject({ type: 'ImageView' });
  });

  it('Android draws both sizes for the app, and for the system while offline', async () => {
    const { surface, drawn, send } = androidWidgetHost();
    const refresh = vi.fn().mockRejectedValue(new Error('Offline'));
    await surface.draw(face);
    surface.serve!({ face: async () => face, refresh } as never);
    await send({ widgetAction: 'WIDGET_UPDATE', widgetName: ANDROID_WIDGETS.wide });

    expect(refresh).toHaveBeenCalledOnce();
    expect(drawn.map(({ name }) => name)).toEqual([
      ANDROID_WIDGETS.small,
      ANDROID_WIDGETS.wide,
      ANDROID_WIDGETS.wide,
    ]);
    for (const { pictures } of drawn) {
      expectDrawn(pictures.light, 'light');
      expectDrawn(pictures.dark, 'dark');
    }
  });
});
