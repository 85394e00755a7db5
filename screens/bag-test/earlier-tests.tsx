import type { ReactNode } from "react";
import { factorText, testRows } from "@/components/bag-test/bag-test-view";
import { useWording } from "@/components/wording";
import { useWorkspace } from "@/composition/react";
import { IconButton, ListRow, SectionLabel } from "@/design-system";
import type { BagTest } from "@/domain/bag-test/bag-test";
import { useDeletion } from "@/screens/hooks/use-deletion";

/** One gun's tests. A mistyped one would spoil its costs and its wear, so each can be deleted. */
export function EarlierTests({ tests }: { tests: readonly BagTest[] }): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const { bagTests } = useWorkspace();
  const { askAndDelete } = useDeletion();
  if (tests.length === 0) return null;

  function remove(test: BagTest): Promise<boolean> {
    const left = tests.filter((other) => other !== test).pop();
    const message = left
      ? t("bagTest.remove.leaves", { factor: factorText(left, wording) })
      : t("bagTest.remove.leavesNone");
    return askAndDelete({ title: t("bagTest.remove.title"), message }, () => bagTests.remove(test));
  }

  return (
    <>
      <SectionLabel>{t("bagTest.earlier.title")}</SectionLabel>
      {testRows(tests, wording).map(({ key, test, title, detail }) => (
        <ListRow
          key={key}
          title={title}
          detail={detail}
          actions={
            <IconButton
              icon="delete-outline"
              label={t("bagTest.remove.label", { test: title })}
              onPress={() => remove(test)}
            />
          }
        />
      ))}
    </>
  );
}
