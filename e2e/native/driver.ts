import { act, isHiddenFromAccessibility, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { hosts, isOpening, pause } from "@/e2e/native/stage";
import type { Driver } from "@/e2e/tour/tour";
import { holds, type Name, plain } from "@/test-support/app/names";

function textOf(node): string {
  if (typeof node === "string") return node;
  return node.props["aria-hidden"]
    ? ""
    : node.children.map(textOf).join(node.type === "View" ? " " : "");
}

const nameOf = (node) =>
  plain(node.props["aria-label"] ?? node.props.accessibilityLabel ?? textOf(node));

const roleOf = (node) =>
  node.type === "TextInput" ? "textbox" : (node.props.role ?? node.props.accessibilityRole);

const isShown = (node) => !isHiddenFromAccessibility(node);

const layers = () => hosts((node) => ["Modal", "RNSFullWindowOverlay"].includes(node.type));

const control = (role: string, name: Name) =>
  hosts((node) => roleOf(node) === role && holds(nameOf(node), name), layers().at(-1)).find(
    isShown,
  );

const texts = () =>
  hosts((node) => node.type === "Text")
    .filter(isShown)
    .map((node) => plain(textOf(node)));

/** Unlike Testing Library's, it does not await the handler, which may be waiting for a dialog's answer. */
async function fire(node, handler: string, ...args: unknown[]) {
  if (!node.props[handler]) return fire(node.parent, handler, ...args);
  await act(async () => void node.props[handler](...args));
}

/** The routes in front, from the outermost navigator inwards, each with all its navigator's. */
export const routesInFront = () =>
  screen.UNSAFE_root.findAll(({ props }) => props.screen && props.navigation?.isFocused()).map(
    ({ props }) => ({ name: props.route.name, among: props.navigation.getState().routeNames }),
  );

export function driveNative(
  layOut: () => void,
): Omit<Driver, "rig" | "gun" | "reload" | "pickLastShared"> {
  async function until<Found>(wanted: string, find: () => Found) {
    for (const deadline = Date.now() + 15_000; Date.now() < deadline; await pause(25)) {
      layOut();
      const found = !isOpening() && find();
      if (found) return found;
    }
    throw new Error(`Waited for ${wanted}. The screen shows: ${texts().join(" | ")}`);
  }

  async function tap(role: string, name: Name) {
    const enabled = () =>
      [control(role, name)].find((one) => one && !one.props.accessibilityState?.disabled);
    await fire(await until(`an enabled ${role} ${name}`, enabled), "onPress");
  }

  const find = (role: string, name: Name) => until(`a ${role} ${name}`, () => control(role, name));
  const isOnScreen = (text: Name) => texts().some((shown) => holds(shown, text));

  return {
    tap,
    find,
    tab: (name) => tap("tab", name),
    has: async (role, name) => control(role, name) !== undefined,
    async type(label, text) {
      const field = await find("textbox", label);
      field.props.onFocus?.({ nativeEvent: {} });
      await fire(field, "onChangeText", text);
    },
    async select(label, option) {
      if (Platform.OS === "ios") await tap("button", new RegExp(`^${label}$`));
      const picker = await until(`the list ${label}`, () =>
        screen.UNSAFE_root.findAll(
          ({ props }) => props.onValueChange && props.accessibilityLabel === label,
        ).find(isShown),
      );
      const items = [picker.props.children].flat(2);
      await fire(
        picker,
        "onValueChange",
        items.find((item) => item?.props?.label === option).props.value,
      );
      if (Platform.OS === "ios") {
        await fire(hosts((node) => roleOf(node) === "button", layers().at(-1)).at(-1), "onPress");
      }
    },
    async dismiss() {
      const top = layers().at(-1);
      if (top?.type === "Modal") await fire(top, "onRequestClose");
      else if (top)
        await fire(
          hosts((node) => node.props.onAccessibilityEscape, top)[0],
          "onAccessibilityEscape",
        );
    },
    layers: async () => layers().length,
    see: (text) => until(`the text ${text}`, () => isOnScreen(text)),
    miss: (text) => until(`the text ${text} to go`, () => !isOnScreen(text)),
  };
}
