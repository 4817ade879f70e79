/* eslint-disable @typescript-eslint/no-require-imports -- Metro leaves out the other platform's files only when they are required in its branch. */
import { Platform } from 'react-native';
import { fonts } from './typography';

/** A browser downloads its fonts before the first screen, so it gets compressed ones, which Android can't read. */
export const FONT_ASSETS: Record<string, number> =
  Platform.OS === 'web'
    ? {
        [fonts.regular]: require('../../../assets/fonts/Pretendard-Regular.subset.woff2'),
        [fonts.bold]: require('../../../assets/fonts/Pretendard-Bold.subset.woff2'),
        [fonts.heading]: require('../../../assets/fonts/GowunBatang-Bold.woff2'),
        [fonts.hanja]: require('../../../assets/fonts/NotoSerifKR-Bold.woff2'),
      }
    : {
        [fonts.regular]: require('../../../assets/fonts/Pretendard-Regular.otf'),
        [fonts.bold]: require('../../../assets/fonts/Pretendard-Bold.otf'),
        [fonts.heading]: require('../../../assets/fonts/GowunBatang-Bold.ttf'),
        [fonts.hanja]: require('../../../assets/fonts/NotoSerifKR-Bold.ttf'),
      };
