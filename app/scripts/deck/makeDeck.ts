import { writeFile } from 'node:fs/promises';
import { type Card, CARDS } from '@dalmasil/tarot';
import sharp from 'sharp';
import { assetPath } from '../paths';
import { cardBack, cardFace } from './cardArt';

const WIDTH = 390;

async function render(name: string, svg: string): Promise<void> {
  await sharp(Buffer.from(svg))
    .resize(WIDTH)
    .removeAlpha()
    .webp({ quality: 50, effort: 6, smartSubsample: true })
    .toFile(assetPath('tarot', `${name}.webp`));
}

function fileName(card: Card): string {
  return card.name.en.toLowerCase().replaceAll(' ', '-');
}

/** Metro bundles only the assets that a module names one by one. */
function writeIndex(): Promise<void> {
  const lines = [
    '// Written by `npm run deck`.',
    ...CARDS.map((card) => `import card${card.id} from './${fileName(card)}.webp';`),
    '',
    '/** By card id. */',
    'export const CARD_FACES = [',
    ...CARDS.map((card) => `  card${card.id},`),
    '];\n',
  ];
  return writeFile(assetPath('tarot', 'faces.ts'), lines.join('\n'));
}

void Promise.all([
  render('back', cardBack()),
  ...CARDS.map((card) => render(fileName(card), cardFace(card))),
  writeIndex(),
]);
