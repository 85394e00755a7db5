import { useFocusEffect } from "@react-navigation/native";
import { type ReactNode, useCallback, useState } from "react";
import { LastSeen, LostLinkBanner } from "@/components/live/link-status";
import { LiveMeasures } from "@/components/live/live-measures";
import { MissBanner } from "@/components/live/miss-banner";
import { PracticePanel } from "@/components/live/practice-panel";
import { RecipePicker } from "@/components/live/recipe-picker";
import { SetpointControl } from "@/components/live/setpoint-control";
import { useWording } from "@/components/wording";
import { useServices, useWorkspace } from "@/composition/react";
import { useSignal, useSignalPart } from "@/core/react/use-signal";
import { AfterPaint, Column, EmptyState, Page, TwoPane, useWindowClass } from "@/design-system";
import type { Setpoints } from "@/domain/guns/gun";
import { BagTestRow } from "@/screens/bag-test/bag-test-row";
import { RadioNotices } from "@/screens/devices/radio-notices";
import { AllFlowWarnings } from "@/screens/flow/flow-warning";
import { TitleFirst } from "@/screens/frame/title-first";
import { useLeaveGuard } from "@/screens/hooks/use-leave-guard";
import { SessionButtons, SessionStatus } from "@/screens/live/session-controls";
import { useTuner } from "@/screens/live/use-tuner";
import { type ScreenProps, useAppNavigation } from "@/screens/routes";

export function LiveControlScreen({ route }: ScreenProps<"LiveControl">): ReactNode {
  const { serial } = route.params;
  const { t } = useWording();
  const navigation = useAppNavigation();
  const { pairedGuns } = useWorkspace();
  const name = useSignalPart(pairedGuns, () => pairedGuns.find(serial)?.name);
  if (name === undefined) {
    return (
      <Page title={t("live.title")} back={{ label: t("common.back"), onPress: navigation.goBack }}>
        <EmptyState icon="link-off" title={t("live.gone.title")} message={t("live.gone.body")} />
      </Page>
    );
  }
  return (
    <TitleFirst title={name}>
      {/* The route can be given another gun, which must inherit nothing typed or pending. */}
      <GunPage key={serial} serial={serial} name={name} />
    </TitleFirst>
  );
}

function GunPage({ serial, name }: { serial: string; name: string }): ReactNode {
  const { t } = useWording();
  const navigation = useAppNavigation();
  const { fleet, presets, practice } = useWorkspace();
  const { clock } = useServices();
  const book = useSignal(presets);
  const gun = fleet.gun(serial);
  const tuner = useTuner(gun);
  const [unsent, setUnsent] = useState<Partial<Record<keyof Setpoints, boolean>>>({});
  useLeaveGuard(Object.values(unsent).includes(true));
  const windowClass = useWindowClass();
  const upright = windowClass === "tablet";
  const back = { label: t("common.back"), onPress: navigation.goBack };
  useFocusEffect(useCallback(() => fleet.focus([serial]), [fleet, serial]));

  const controls = (fields: readonly (keyof Setpoints)[]): ReactNode => (
    <Column style={upright && { flexDirection: "row" }}>
      {fields.map((field) => (
        <Column key={field} grow={upright}>
          <SetpointControl
            field={field}
            gun={gun}
            tuner={tuner}
            unsent={unsent[field] === true}
            onUnsent={(waits) => setUnsent((all) => ({ ...all, [field]: waits }))}
          />
        </Column>
      ))}
    </Column>
  );
  // On a phone, all four setpoints would push them two screens down.
  const measures = <LiveMeasures gun={gun} clock={clock} />;

  return (
    <Page
      title={name}
      back={back}
      actions={<LastSeen gun={gun} clock={clock} />}
      footer={
        <>
          <AllFlowWarnings />
          <MissBanner gun={gun} tuner={tuner} recipes={book.recipes} />
          <SessionButtons serial={serial} tuner={tuner} />
        </>
      }
    >
      <RadioNotices serials={[serial]} />
      <LostLinkBanner gun={gun} clock={clock} />
      <SessionStatus serial={serial} />
      <TwoPane
        share={0.42}
        first={
          <>
            <RecipePicker
              gun={gun}
              book={book}
              onApply={tuner.applyRecipe}
              onOpenRecipes={() => navigation.navigate("Recipes")}
            />
            {controls(["kV", "mA"])}
            {windowClass === "phone" && measures}
            <AfterPaint>{controls(["powderFlowPct", "airFlowM3h"])}</AfterPaint>
          </>
        }
        second={
          <>
            {windowClass !== "phone" && measures}
            <AfterPaint>
              <BagTestRow serial={serial} />
              {practice && <PracticePanel practice={practice} serial={serial} />}
            </AfterPaint>
          </>
        }
      />
    </Page>
  );
}
