import { NavigationContext } from "@react-navigation/native";
import {
  createContext,
  type ReactNode,
  type RefObject,
  useContext,
  useId,
  useLayoutEffect,
  useRef,
  useState,
} from "react";
import { type GestureResponderEvent, StyleSheet, View, type ViewProps } from "react-native";
import { useSignal } from "@/core/react/use-signal";
import {
  addControl,
  type Control,
  isSecondTap,
  justTapped,
  noteTap,
} from "@/design-system/taps/tap-guard";

const LayerContext = createContext<string | null>(null);

/** Around a modal's content: a tap in it that closes it uncovers every control outside. */
export function TapLayer({ children }: { children: ReactNode }): ReactNode {
  return <LayerContext value={useId()}>{children}</LayerContext>;
}

/** Gives the ref for a control's view, and the question to ask of each tap on it. */
export function useTapGuard(
  disabled: boolean,
  repeats: boolean,
): [view: RefObject<View | null>, counts: (tap?: GestureResponderEvent) => boolean] {
  const view = useRef<View>(null);
  const layer = useContext(LayerContext);
  const screen = useContext(NavigationContext);
  const control = useRef<Control>({ layer, place: () => null });
  useLayoutEffect(() => {
    control.current.place = () => {
      if (disabled || !view.current || screen?.isFocused() === false) return null;
      const { x, y, width, height } = view.current.getBoundingClientRect();
      return [x, y, width, height].map(Math.round).join();
    };
    return addControl(control.current);
  }, [disabled, screen]);

  function counts(tap?: GestureResponderEvent): boolean {
    if (!tap) return true;
    // A phone's touch has the first of these, and a browser's click the second.
    const at = tap.nativeEvent.timestamp ?? tap.timeStamp;
    if (isSecondTap(control.current, at, repeats)) return false;
    noteTap(control.current, at);
    return true;
  }
  return [view, counts];
}

/**
 * Around a field, a picker or a gesture. The platform gives those their touches without asking,
 * so this view takes the touches itself while a second tap may come.
 */
export function Guarded({ style, ...rest }: ViewProps): ReactNode {
  const [view, counts] = useTapGuard(false, true);
  const [tapped, setTapped] = useState(false);
  const guarding = useSignal(justTapped);
  if (tapped && !guarding) setTapped(false);
  const shut = guarding && !tapped;
  return (
    <View
      {...rest}
      ref={view}
      collapsable={false}
      // A tap on a field raises the keyboard, which moves the footer under the finger.
      onTouchEnd={(tap) => setTapped(!shut && counts(tap))}
      onStartShouldSetResponder={() => shut}
      style={[style, shut && styles.shut]}
    />
  );
}

const styles = StyleSheet.create({ shut: { pointerEvents: "box-only" } });
