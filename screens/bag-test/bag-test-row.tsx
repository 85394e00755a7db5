import type { ReactNode } from "react";
import { factorText } from "@/components/bag-test/bag-test-view";
import { useWording } from "@/components/wording";
import { useWorkspace } from "@/composition/react";
import { useSignal } from "@/core/react/use-signal";
import { ListRow } from "@/design-system";
import { testsOf } from "@/domain/bag-test/bag-test";
import { useAppNavigation } from "@/screens/routes";

type Props = {
  serial: string;
  /** The gun's, in a list of guns. */
  name?: string;
  /** Closes the sheet that it is in. */
  onLeave?(): void;
};

/** A gun's factor and its date, leading to its bag test. */
export function BagTestRow({ serial, name, onLeave }: Props): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const navigation = useAppNavigation();
  const last = testsOf(useSignal(useWorkspace().bagTests), serial).pop();
  const untested = t(name ? "bagTest.notTested" : "bagTest.untested");
  return (
    <ListRow
      icon={name ? undefined : "shopping-bag"}
      title={name ?? t("bagTest.title")}
      detail={
        last ? t("bagTest.tested", { date: format.instant("date", last.testedAt) }) : untested
      }
      value={last && factorText(last, wording)}
      onPress={() => {
        onLeave?.();
        navigation.navigate("BagTest", { serial });
      }}
    />
  );
}
