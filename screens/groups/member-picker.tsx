import type { ReactNode } from "react";
import { useWording } from "@/components/wording";
import { dotted } from "@/components/wording/dotted";
import { useWorkspace } from "@/composition/react";
import { useSignal } from "@/core/react/use-signal";
import { AppText, CheckRow, Chip, FieldError, Panel } from "@/design-system";
import { useOpenRunOfGroup } from "@/screens/recording/use-open-run";

type Props = {
  groupId: string | undefined;
  ids: readonly string[];
  error: string | undefined;
  onChange(ids: string[]): void;
};

/** A gun in the group's open run cannot leave, or it would record where no tile shows it. */
export function MemberPicker({ groupId, ids, error, onChange }: Props): ReactNode {
  const { t } = useWording();
  const workspace = useWorkspace();
  const pairedGuns = useSignal(workspace.pairedGuns);
  const otherGroups = useSignal(workspace.groups).filter((group) => group.id !== groupId);
  const inRun = useOpenRunOfGroup(groupId)?.record.sessions.map((session) => session.gun.id);
  const missing = pairedGuns.map((gun) => gun.id).filter((id) => !ids.includes(id));
  return (
    <Panel
      label={t("groups.form.members")}
      gap="none"
      trailing={
        <Chip
          icon="done-all"
          label={t("groups.form.all")}
          disabled={missing.length === 0}
          onPress={() => onChange([...ids, ...missing])}
        />
      }
    >
      {error && <FieldError message={error} />}
      {pairedGuns.length === 0 && <AppText tone="muted">{t("groups.empty.noGuns")}</AppText>}
      {pairedGuns.map(({ id, name }) => {
        const checked = ids.includes(id);
        const locked = checked && inRun?.includes(id);
        const also = otherGroups.filter((group) => group.serials.includes(id));
        const groups = also.map((group) => group.name).join(", ");
        return (
          <CheckRow
            key={id}
            label={name}
            detail={dotted(
              locked && t("groups.form.inRun"),
              groups && t("groups.form.alsoIn", { groups }),
            )}
            checked={checked}
            disabled={locked}
            onChange={(on) => onChange(on ? [...ids, id] : ids.filter((other) => other !== id))}
          />
        );
      })}
    </Panel>
  );
}
