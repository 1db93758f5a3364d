// Each package's index would bundle all of its fonts.
import Ionicons from '@expo/vector-icons/Ionicons';
import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_600SemiBold } from '@expo-google-fonts/manrope/600SemiBold';
import { Manrope_800ExtraBold } from '@expo-google-fonts/manrope/800ExtraBold';

export const fontFiles = { Manrope_500Medium, Manrope_600SemiBold, Manrope_800ExtraBold, ...Ionicons.font };
