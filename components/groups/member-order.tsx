import type { ReactNode } from "react";
import type { NameOf } from "@/components/batch/preview-view";
import { useWording } from "@/components/wording";
import { AppText, IconButton, Panel, Row } from "@/design-system";

type Props = { ids: readonly string[]; nameOf: NameOf; onChange(ids: string[]): void };

export function MemberOrder({ ids, nameOf, onChange }: Props): ReactNode {
  const { t, format } = useWording();

  function mover(id: string, to: number, way: "earlier" | "later"): ReactNode {
    const others = ids.filter((other) => other !== id);
    return (
      <IconButton
        icon={way === "earlier" ? "arrow-upward" : "arrow-downward"}
        variant="outline"
        label={t(`groups.form.${way}`, { name: nameOf(id) })}
        disabled={to < 0 || to >= ids.length}
        onPress={() => onChange([...others.slice(0, to), id, ...others.slice(to)])}
      />
    );
  }

  return (
    <Panel label={t("groups.form.order")} gap="s">
      <AppText variant="caption" tone="muted">
        {t("groups.form.orderHint")}
      </AppText>
      {ids.map((id, index) => (
        <Row key={id} gap="s">
          <AppText variant="readout" tone="muted">
            {format.number(index + 1).padStart(2, "\u00a0")}
          </AppText>
          <AppText grow variant="strong">
            {nameOf(id)}
          </AppText>
          {mover(id, index - 1, "earlier")}
          {mover(id, index + 1, "later")}
        </Row>
      ))}
    </Panel>
  );
}
