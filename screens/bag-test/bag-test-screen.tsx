import { useFocusEffect } from "@react-navigation/native";
import { type ReactNode, useCallback } from "react";
import { factorText, resultView } from "@/components/bag-test/bag-test-view";
import { SprayPanel } from "@/components/bag-test/spray-panel";
import { numberField, useForm } from "@/components/forms";
import { useWording } from "@/components/wording";
import { useWorkspace } from "@/composition/react";
import { useSignal, useSignalPart } from "@/core/react/use-signal";
import {
  ActionButton,
  AppText,
  Figure,
  Page,
  Panel,
  TextField,
  TwoPane,
  useToaster,
} from "@/design-system";
import { testsOf } from "@/domain/bag-test/bag-test";
import { BAG_RULE } from "@/domain/input/field-rules";
import { EarlierTests } from "@/screens/bag-test/earlier-tests";
import { useSprayings } from "@/screens/bag-test/use-sprayings";
import { useAttempt } from "@/screens/hooks/use-attempt";
import { useLeaveGuard } from "@/screens/hooks/use-leave-guard";
import { type ScreenProps, useAppNavigation } from "@/screens/routes";

export function BagTestScreen({ route }: ScreenProps<"BagTest">): ReactNode {
  const { serial } = route.params;
  return <BagTestPage key={serial} serial={serial} />;
}

function BagTestPage({ serial }: { serial: string }): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const navigation = useAppNavigation();
  const toast = useToaster();
  const { busy, attempt } = useAttempt();
  const { bagTests, fleet, pairedGuns, recorder } = useWorkspace();
  const name = useSignalPart(pairedGuns, () => pairedGuns.find(serial)?.name ?? serial);
  const live = useSignalPart(fleet.gun(serial).state, ({ link }) => link === "live");
  const inRun = useSignalPart(recorder.openRuns, () => recorder.runOf(serial) !== undefined);
  const tests = testsOf(useSignal(bagTests), serial);
  const former = tests[tests.length - 1];
  const sprayings = useSprayings(serial);
  const form = useForm({
    emptyKg: numberField(BAG_RULE, null),
    fullKg: numberField(BAG_RULE, null),
  });
  const leave = useLeaveGuard(form.dirty);
  useFocusEffect(useCallback(() => fleet.focus([serial]), [fleet, serial]));
  const spraying = sprayings.chosen;
  const result = form.refused.length > 0 ? null : resultView(spraying, form.values, wording);
  const found = result && "factor" in result ? result : null;

  async function keep(): Promise<void> {
    if (!spraying || !found || !(await attempt(() => bagTests.keep(spraying, found.bagKg)))) return;
    toast(t("bagTest.kept", { name, factor: found.factor }));
    leave();
  }

  // The last bag's weight would give the next spraying a factor that looks right.
  function sprayAgain(): void {
    form.fill("fullKg", null);
    sprayings.onAgain();
  }

  const weighing = (
    <Panel label={t("bagTest.weigh.title")} icon="scale">
      <TextField
        {...form.field("emptyKg")}
        label={t("bagTest.weigh.empty")}
        hint={form.advice("emptyKg") ?? t("bagTest.weigh.emptyHint")}
      />
      <TextField
        {...form.field("fullKg")}
        label={t("bagTest.weigh.full")}
        hint={form.advice("fullKg")}
        error={result && "problem" in result ? result.problem : undefined}
      />
    </Panel>
  );
  const factor = found && (
    <Panel label={t("bagTest.result.title")} testID="bag-factor">
      <Figure size="large" value={found.factor} />
      <AppText variant="strong">{found.meaning}</AppText>
      <AppText variant="mono" tone="muted">
        {found.weights}
      </AppText>
      <AppText tone="muted">
        {former && `${t("bagTest.result.replaces", { factor: factorText(former, wording) })} `}
        {t("bagTest.result.applies")}
      </AppText>
    </Panel>
  );

  return (
    <Page
      title={t("bagTest.title")}
      subtitle={name}
      back={{ label: t("common.back"), onPress: navigation.goBack }}
      footer={
        <ActionButton
          label={found ? `${t("bagTest.keep")} ${found.factor}` : t("bagTest.keep")}
          disabled={!found}
          busy={busy}
          onPress={keep}
        />
      }
    >
      <TwoPane
        first={
          <>
            <SprayPanel live={live} {...sprayings} onAgain={sprayAgain} />
            {inRun && <AppText tone="muted">{t("bagTest.spray.inRun")}</AppText>}
            {weighing}
          </>
        }
        second={
          <>
            {factor}
            <EarlierTests tests={tests} />
          </>
        }
      />
    </Page>
  );
}
