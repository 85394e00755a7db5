import { TextInput } from "react-native";
import { withFontScale } from "@/rig/large-text";

export default withFontScale(TextInput);
