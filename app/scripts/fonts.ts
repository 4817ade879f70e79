import { copyFile, readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import subsetFont from 'subset-font';
import { assetPath, ROOT } from './paths';

const SOURCES_WITH_HANJA = ['app/src', 'server/src', 'packages/saju/src'];

/** The vocabulary of Saju, then of face reading, which a teller may use though our source does not. */
const TRADITIONAL_TERMS =
  '四柱八字命理天干地支陰陽五行木火土金水年月日時大運歲十神比肩劫財食傷官偏正印格局用喜忌身強弱藏' +
  '長生沐浴冠帶建祿帝旺衰病死墓絶胎養合沖刑害破三六方半空亡桃花驛馬華蓋貴人文昌羊刃白虎魁罡殺節氣立春宮' +
  '觀相面上中下停岳額眉眼目鼻口耳顎堂山根準頭顴骨法令閣庭帛田宅兄弟妻妾男女奴僕疾厄遷移福德父母色形';

function range(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

/** The 2,350 syllables of KS X 1001, which are rows B0 to C8 of EUC-KR. */
function commonSyllables(): string {
  const bytes = range(0xb0, 0xc8).flatMap((row) => range(0xa1, 0xfe).flatMap((cell) => [row, cell]));
  return new TextDecoder('euc-kr').decode(Uint8Array.from(bytes));
}

/** Those terms, and every Hanja in our source. */
async function hanjaInUse(): Promise<string> {
  const found = new Set(TRADITIONAL_TERMS);
  for (const folder of SOURCES_WITH_HANJA) {
    const files = await readdir(path.join(ROOT, folder), { recursive: true });
    for (const file of files.filter((name) => /(?<!\.test)\.tsx?$/.test(name))) {
      const source = await readFile(path.join(ROOT, folder, file), 'utf8');
      source.match(/\p{Script=Han}/gu)?.forEach((character) => found.add(character));
    }
  }
  return [...found].sort().join('');
}

/** Writes a font's cut for phones, and the same compressed for browsers. */
async function cut(source: string, characters: string, name: string): Promise<void> {
  const font = await readFile(require.resolve(source));
  await writeFile(
    assetPath('fonts', `${name}.ttf`),
    await subsetFont(font, characters, { targetFormat: 'sfnt' }),
  );
  await writeFile(
    assetPath('fonts', `${name}.woff2`),
    await subsetFont(font, characters, { targetFormat: 'woff2' }),
  );
}

/** Pretendard's licence reserves its name for unchanged files, so browsers get its author's own subset. */
async function copyPretendard(weight: string): Promise<void> {
  for (const file of [
    `public/static/Pretendard-${weight}.otf`,
    `web/static/woff2-subset/Pretendard-${weight}.subset.woff2`,
  ]) {
    await copyFile(require.resolve(`pretendard/dist/${file}`), assetPath('fonts', path.basename(file)));
  }
}

export async function makeFonts(): Promise<void> {
  await Promise.all(['Regular', 'Bold'].map(copyPretendard));

  const syllables = commonSyllables();
  const latin = String.fromCodePoint(...range(0x20, 0x17f), ...range(0x2010, 0x2027));
  await writeFile(assetPath('fonts/headingSyllables.json'), `${JSON.stringify(syllables)}\n`);
  await cut(
    '@expo-google-fonts/gowun-batang/700Bold/GowunBatang_700Bold.ttf',
    latin + syllables,
    'GowunBatang-Bold',
  );
  await cut(
    '@expo-google-fonts/noto-serif-kr/700Bold/NotoSerifKR_700Bold.ttf',
    await hanjaInUse(),
    'NotoSerifKR-Bold',
  );
}
