import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { StyleSheet } from 'react-native';

export const FONT_FILES = {
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
  ...MaterialCommunityIcons.font,
};

export const FONTS = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

export const TYPE = StyleSheet.create({
  tabTitle: { fontFamily: FONTS.bold, fontSize: 28, lineHeight: 34 },
  figure: { fontFamily: FONTS.bold, fontSize: 24, lineHeight: 30, fontVariant: ['tabular-nums'] },
  title: { fontFamily: FONTS.bold, fontSize: 20, lineHeight: 25 },
  item: { fontFamily: FONTS.semibold, fontSize: 17, lineHeight: 22 },
  input: { fontFamily: FONTS.regular, fontSize: 17 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 20 },
  bodyStrong: { fontFamily: FONTS.semibold, fontSize: 15, lineHeight: 20 },
  meta: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  metaStrong: { fontFamily: FONTS.semibold, fontSize: 13, lineHeight: 18 },
});
