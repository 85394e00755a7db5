// The sheet's own input calls a method that browsers lack when it loses focus.
export { TextInput as Entry } from "react-native";
