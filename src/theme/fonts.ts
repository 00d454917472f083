import Ionicons from '@expo/vector-icons/Ionicons';

import { fontFamily } from './typography';

export const FONT_ASSETS = {
  ...Ionicons.font,
  [fontFamily.regular]: require('../../assets/fonts/Pretendard-Regular.otf'),
  [fontFamily.semibold]: require('../../assets/fonts/Pretendard-SemiBold.otf'),
  [fontFamily.bold]: require('../../assets/fonts/Pretendard-Bold.otf'),
};
