import juaRegular from '@/assets/fonts/Jua-Regular.ttf';
import pretendardExtraBold from '@/assets/fonts/Pretendard-ExtraBold.otf';
import pretendardRegular from '@/assets/fonts/Pretendard-Regular.otf';
import pretendardSemiBold from '@/assets/fonts/Pretendard-SemiBold.otf';
import { fontFamilies } from '@/constants/typography';

export const FONT_ASSETS = {
  [fontFamilies.regular]: pretendardRegular,
  [fontFamilies.semiBold]: pretendardSemiBold,
  [fontFamilies.extraBold]: pretendardExtraBold,
  [fontFamilies.display]: juaRegular,
};
