/* eslint-disable @typescript-eslint/no-require-imports -- Metro leaves out the other platform's files only when they are required in its branch. */
import Feather from '@expo/vector-icons/Feather';
import { loadAsync } from 'expo-font';
import { Platform } from 'react-native';
import { fonts } from './typography';

/** A browser downloads its fonts, so it gets compressed ones, which Android can't read. */
const FONT_ASSETS: Record<string, number> =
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

/** Resolves once screens may be drawn. A browser sets text again when its font arrives, so only a phone waits. */
export async function loadFonts(): Promise<void> {
  const loading = loadAsync({ ...FONT_ASSETS, ...Feather.font }).catch(() => null);
  if (Platform.OS !== 'web') await loading;
}
