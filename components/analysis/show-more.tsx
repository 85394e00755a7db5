import { type ReactNode, useState } from "react";
import { useWording } from "@/components/wording";
import { ActionButton } from "@/design-system";

const STEP = 20;

type Props<Item> = { items: readonly Item[]; first: number; draw(item: Item): ReactNode };

/** A year can hold hundreds of jobs, so a list begins with its first few. */
export function ShowMore<Item>({ items, first, draw }: Props<Item>): ReactNode {
  const { t } = useWording();
  const [shown, setShown] = useState(first);
  const count = Math.min(STEP, items.length - shown);
  return (
    <>
      {items.slice(0, shown).map(draw)}
      {count > 0 && (
        <ActionButton
          compact
          variant="outline"
          label={t("analysis.efficiency.more", { count })}
          onPress={() => setShown(shown + STEP)}
        />
      )}
    </>
  );
}
