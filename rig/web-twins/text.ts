import { Text } from "react-native";
import { withFontScale } from "@/rig/large-text";

export default withFontScale(Text);
