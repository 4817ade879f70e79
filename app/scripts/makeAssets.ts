import { makeFonts } from './fonts';
import { makeIcons } from './icons';
import { makeLicenses } from './licenses';
import { makePortraits } from './portraits';
import { makePreview } from './preview';
import { makeShareArt } from './shareArt';

void Promise.all([
  makeFonts().then(makePreview),
  makePortraits(),
  makeIcons(),
  makeShareArt(),
  makeLicenses(),
]);
