import { PressStart2P_400Regular } from '@expo-google-fonts/press-start-2p/400Regular';
import { FONT_FAMILY } from './typography';

/** The argument for expo-font's useFonts. */
export const FONT_ASSETS = { [FONT_FAMILY]: PressStart2P_400Regular };
