import type { ReactNode } from "react";
import { useWording } from "@/components/wording";
import { ActionButton, Row } from "@/design-system";
import type { RootRoutes } from "@/screens/routes";

export type MendName = NonNullable<RootRoutes["Timeline"]["mend"]>;

const ICONS = { split: "content-cut", join: "merge" } as const;

export function MendButtons({ onPress }: { onPress(mend: MendName): void }): ReactNode {
  const { t } = useWording();
  return (
    <Row gap="s" align="stretch">
      {(["split", "join"] as const).map((mend) => (
        <ActionButton
          key={mend}
          grow
          compact
          variant="outline"
          icon={ICONS[mend]}
          label={t(`timeline.${mend}.open`)}
          accessibilityLabel={t(`timeline.${mend}.title`)}
          onPress={() => onPress(mend)}
        />
      ))}
    </Row>
  );
}
