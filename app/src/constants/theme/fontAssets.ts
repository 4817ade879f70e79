import heading from '../../../assets/fonts/GowunBatang-Bold.ttf';
import hanja from '../../../assets/fonts/NotoSerifKR-Bold.ttf';
import bold from '../../../assets/fonts/Pretendard-Bold.otf';
import regular from '../../../assets/fonts/Pretendard-Regular.otf';
import { fonts } from './typography';

export const FONT_ASSETS = {
  [fonts.regular]: regular,
  [fonts.bold]: bold,
  [fonts.heading]: heading,
  [fonts.hanja]: hanja,
};
