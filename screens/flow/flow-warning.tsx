import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import { flowExceptions } from "@/components/board/exceptions-view";
import { flagMark } from "@/components/flow/flag-view";
import { useWording } from "@/components/wording";
import { dotted } from "@/components/wording/dotted";
import { useWorkspace } from "@/composition/react";
import { useSignal } from "@/core/react/use-signal";
import {
  AppText,
  Banner,
  Icon,
  Panel,
  RADIUS,
  Row,
  Sheet,
  SIZE,
  SPACE,
  useToaster,
} from "@/design-system";
import type { FlowFlag } from "@/domain/flow/flow-flag";

export type FlaggedGun = { id: string; name: string; flag: FlowFlag };

/** In the order of the list of guns. */
export function useFlaggedGuns(): FlaggedGun[] {
  const { flow, pairedGuns } = useWorkspace();
  const flags = useSignal(flow.warnings);
  return useSignal(pairedGuns).flatMap(({ id, name }) => {
    const flag = flags[id];
    return flag ? { id, name, flag } : [];
  });
}

function Advice({ id, name, flag }: FlaggedGun): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const { flow } = useWorkspace();
  const toast = useToaster();
  const { label, icon } = flagMark(flag, wording, name);
  const accept = {
    label: t("flow.accept"),
    accessibilityLabel: t("flow.acceptFor", { gun: name }),
    onPress() {
      if (!flow.takeAsUsual(id)) toast(t("flow.noPowder", { gun: name }), "failed");
    },
  };
  const message = t(`flow.advice.${flag}`);
  return <Banner title={label} message={message} icon={icon} tone="powder" actions={[accept]} />;
}

function WarningLine({ guns }: { guns: readonly FlaggedGun[] }): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const [open, setOpen] = useState(false);
  const pairedGuns = useSignal(useWorkspace().pairedGuns);
  const exceptions = flowExceptions(guns, pairedGuns, wording);
  const marks = exceptions.map(({ mark }) => mark);
  const warning = dotted(...marks.map((mark) => mark.label));
  return (
    <>
      <Panel
        testID="flow-warning"
        outline="powder"
        accessibilityLabel={t("flow.show", {
          warning: dotted(...exceptions.map((one) => one.spoken)),
        })}
        onPress={() => setOpen(true)}
        style={styles.line}
      >
        <Row gap="s">
          {marks.map(({ icon, tone }) => (
            <Icon key={icon} name={icon} tone={tone} />
          ))}
          <AppText grow role="status" variant="strong">
            {warning}
          </AppText>
          <Icon name="chevron-right" tone="muted" />
        </Row>
      </Panel>
      <Sheet
        open={open}
        title={t("flow.title")}
        closeLabel={t("common.close")}
        onClose={() => setOpen(false)}
      >
        {guns.map((gun) => (
          <Advice key={gun.id} {...gun} />
        ))}
        <AppText variant="caption" tone="muted">
          {t("flow.acceptHint")}
        </AppText>
      </Sheet>
    </>
  );
}

/** One line that names the flagged guns and opens the advice on them. Both go with the last flag. */
export function FlowWarning({ guns }: { guns: readonly FlaggedGun[] }): ReactNode {
  return guns.length > 0 && <WarningLine guns={guns} />;
}

/** For a screen that covers the bar above the tabs. */
export function AllFlowWarnings(): ReactNode {
  return <FlowWarning guns={useFlaggedGuns()} />;
}

const styles = StyleSheet.create({
  line: {
    justifyContent: "center",
    minHeight: SIZE.touch,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.card,
  },
});
