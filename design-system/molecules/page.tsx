import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { type ReactNode, useContext } from "react";
import { View, type ViewStyle } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppText } from "@/design-system/atoms/app-text";
import { Column } from "@/design-system/atoms/layout";
import { useSize } from "@/design-system/atoms/use-size";
import { PageTitleBar, type TitleBarProps } from "@/design-system/molecules/page-title-bar";
import { ScreenToast } from "@/design-system/overlays/overlay-provider";
import { themedStyles } from "@/design-system/theme/appearance";
import { Pinned } from "@/design-system/theme/pinned";
import { TopInsetTaken } from "@/design-system/theme/top-inset";
import { MAX_SCALE, SIZE, SPACE } from "@/design-system/tokens";

type Props = TitleBarProps & {
  /** Heads the content, and scrolls away with it. */
  subtitle?: string;
  /** False when the content fills the page or scrolls by itself, as a list does. */
  scroll?: boolean;
  /** Pinned to the bottom, and above the keyboard. */
  footer?: ReactNode;
  /** Keeps the page to one centred column on a tablet. */
  narrow?: boolean;
  testID?: string;
  children?: ReactNode;
};

export function Page({
  subtitle,
  scroll = true,
  footer,
  narrow,
  testID,
  children,
  ...titleBar
}: Props): ReactNode {
  const styles = usePageStyles();
  const insets = useSafeAreaInsets();
  const topInset = useContext(TopInsetTaken) ? 0 : insets.top;
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const [footerSize, measureFooter] = useSize();
  // A tab bar already keeps clear of the home bar.
  const bottomInset = tabBarHeight === undefined ? insets.bottom : 0;
  const column: ViewStyle[] = narrow ? [styles.column, styles.narrow] : [styles.column];
  const content = (
    <>
      {subtitle ? (
        <AppText
          variant="mono"
          tone="muted"
          maxFontSizeMultiplier={MAX_SCALE.pinned}
          style={styles.subtitle}
        >
          {subtitle}
        </AppText>
      ) : null}
      {children}
    </>
  );

  return (
    <View
      testID={testID}
      style={[
        styles.page,
        { paddingTop: topInset, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <View style={column}>
        <Pinned>
          <PageTitleBar {...titleBar} />
        </Pinned>
      </View>
      {scroll ? (
        <KeyboardAwareScrollView
          bottomOffset={(footer ? footerSize.height : 0) + SPACE.xxl}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.scrolled}
        >
          <Column
            style={[
              column,
              styles.scrolled,
              { paddingBottom: SPACE.m + (footer ? 0 : bottomInset) },
            ]}
          >
            {content}
          </Column>
        </KeyboardAwareScrollView>
      ) : (
        <Column grow style={[column, { paddingBottom: footer ? SPACE.xs : SPACE.m + bottomInset }]}>
          {content}
        </Column>
      )}
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: tabBarHeight ?? insets.bottom }}
          style={styles.footer}
        >
          <ScreenToast />
          <Column
            gap="s"
            onLayout={measureFooter}
            style={[column, { paddingBottom: SPACE.l + bottomInset }]}
          >
            <Pinned>{footer}</Pinned>
          </Column>
        </KeyboardStickyView>
      ) : (
        <View style={{ bottom: bottomInset + SPACE.s }}>
          <ScreenToast />
        </View>
      )}
    </View>
  );
}

const usePageStyles = themedStyles((colours) => ({
  page: { flex: 1, backgroundColor: colours.ground },
  column: { width: "100%", alignSelf: "center", paddingHorizontal: SPACE.gutter },
  narrow: { maxWidth: SIZE.column },
  subtitle: { flexShrink: 0, marginBottom: -SPACE.xs },
  scrolled: { flexGrow: 1 },
  footer: { paddingTop: SPACE.s, backgroundColor: colours.ground },
}));
