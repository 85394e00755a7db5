import MaterialIcons from "@expo/vector-icons/MaterialIcons";
import { Archivo_500Medium } from "@expo-google-fonts/archivo/500Medium";
import { Archivo_700Bold } from "@expo-google-fonts/archivo/700Bold";
import { Archivo_800ExtraBold } from "@expo-google-fonts/archivo/800ExtraBold";
import { Archivo_900Black } from "@expo-google-fonts/archivo/900Black";
import { SpaceMono_400Regular } from "@expo-google-fonts/space-mono/400Regular";
import { SpaceMono_700Bold } from "@expo-google-fonts/space-mono/700Bold";
import type { FontSource } from "expo-font";
import { FACE } from "@/design-system/tokens";

/** For expo-font's `useFonts`. */
export const FONT_FILES: Record<string, FontSource> = {
  [FACE.medium]: Archivo_500Medium,
  [FACE.bold]: Archivo_700Bold,
  [FACE.heavy]: Archivo_800ExtraBold,
  [FACE.black]: Archivo_900Black,
  [FACE.mono]: SpaceMono_400Regular,
  [FACE.monoBold]: SpaceMono_700Bold,
  ...MaterialIcons.font,
};
