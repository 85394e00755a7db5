import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { AppText, Column, Icon, type IconId, SIZE, SPACE } from "@/design-system";

type Props = { icon: IconId; title: string; body: string; detail: string; children: ReactNode };

/** What went wrong and what to do, with the ways out as its children. */
export function TroublePage({ icon, title, body, detail, children }: Props): ReactNode {
  return (
    <SafeAreaView style={styles.page}>
      <ScrollView contentContainerStyle={styles.content}>
        <Column role="alert">
          <Icon name={icon} tone="loss" size={40} />
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          <AppText>{body}</AppText>
          {detail !== "" && (
            <AppText variant="mono" tone="muted" selectable>
              {detail}
            </AppText>
          )}
        </Column>
        <Column>{children}</Column>
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: {
    flexGrow: 1,
    alignSelf: "center",
    justifyContent: "center",
    width: "100%",
    maxWidth: SIZE.column,
    padding: SPACE.xl,
    gap: SPACE.xl,
  },
});
