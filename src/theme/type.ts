import Ionicons from '@expo/vector-icons/Ionicons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { StyleSheet } from 'react-native';

import { palette } from './palette';

export const FONT_FILES = {
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
  Inter_800ExtraBold,
  ...Ionicons.font,
};

export const typeStyles = StyleSheet.create({
  page: { fontFamily: 'Inter_800ExtraBold', fontSize: 24, lineHeight: 30, color: palette.ink },
  figure: { fontFamily: 'Inter_800ExtraBold', fontSize: 22, lineHeight: 28, color: palette.ink },
  header: { fontFamily: 'Inter_800ExtraBold', fontSize: 17, lineHeight: 22, color: palette.ink },
  button: { fontFamily: 'Inter_700Bold', fontSize: 16, lineHeight: 20, color: palette.ink },
  row: { fontFamily: 'Inter_600SemiBold', fontSize: 16, lineHeight: 21, color: palette.ink },
  body: { fontFamily: 'Inter_400Regular', fontSize: 15, lineHeight: 22, color: palette.ink },
  chip: { fontFamily: 'Inter_600SemiBold', fontSize: 13, lineHeight: 18, color: palette.ink },
  note: { fontFamily: 'Inter_400Regular', fontSize: 13, lineHeight: 18, color: palette.mutedInk },
  section: {
    fontFamily: 'Inter_700Bold',
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: 0.4,
    textTransform: 'uppercase',
    color: palette.mutedInk,
  },
});
