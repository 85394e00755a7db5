import type { Wording } from "@/components/wording";
import { failureText } from "@/components/wording/failure-text";
import { causeOf } from "@/core/errors";
import type { Question } from "@/design-system";
import {
  type BackupStatus,
  type Countable,
  type Holdings,
  type RepairReport,
  type RestorePreview,
  UnusableBackup,
} from "@/domain/backup/backups";
import { Refusal } from "@/domain/refusal";

type Words = Pick<Question, "title" | "message">;

const paragraphs = (...parts: (string | false | null)[]): string =>
  parts.filter(Boolean).join("\n\n");

/** "12 runs, 2 guns, some samples", runs first. */
function listOf(amounts: RepairReport["lost"], { t }: Wording): string {
  const entries = Object.entries({ runs: 0, ...amounts }) as [Countable, number | null][];
  const items = entries.flatMap(([what, count]) => {
    if (count === null) return t(`backup.repair.unknown.${what}`);
    return count > 0 ? t(`backup.count.${what}`, { count }) : [];
  });
  return items.join(", ") || t("backup.noRecords");
}

function replacementText({ label, incoming, replaced }: RestorePreview, wording: Wording): string {
  const { t } = wording;
  if (!replaced) return t("backup.restore.replacesDamaged");
  if (label?.kind === "setup") {
    const holdings = listOf({ ...replaced.counts, runs: 0, jobs: 0 }, wording);
    return paragraphs(
      t("backup.restore.replacesSetup", { holdings }),
      Boolean(incoming.counts.jobs) && t("backup.restore.addsJobs"),
    );
  }
  return t("backup.restore.replacesAll", { holdings: listOf(replaced.counts, wording) });
}

function lossText(
  { label, incoming, replaced }: RestorePreview,
  { t, format }: Wording,
): string | null {
  const lastRunAt = replaced?.lastRunAt ?? 0;
  if (label?.kind === "setup" || lastRunAt <= (incoming.lastRunAt ?? 0)) return null;
  return t("backup.restore.newerHere", { date: format.instant("dateTime", lastRunAt) });
}

const isEmpty = (holdings: Holdings | null): boolean =>
  holdings !== null && Object.values(holdings.counts).every((count) => count === 0);

export function restoreQuestion(preview: RestorePreview, wording: Wording): Question {
  const { t, format } = wording;
  const { label, incoming, replaced } = preview;
  const holdings = listOf(incoming.counts, wording);
  const isFresh = isEmpty(replaced);
  const kind = replaced && label ? label.kind : "full";
  return {
    title: t(`backup.restore.title.${isFresh ? "fresh" : kind}`),
    message: paragraphs(
      // First, since the rest scrolls on a small phone.
      lossText(preview, wording),
      label
        ? t("backup.restore.backupOf", { date: format.instant("dateTime", label.madeAt), holdings })
        : t("backup.restore.database", { holdings }),
      incoming.lastRunAt !== null &&
        t("backup.restore.lastRun", { date: format.instant("dateTime", incoming.lastRunAt) }),
      isFresh ? t("backup.restore.replacesPrices") : replacementText(preview, wording),
    ),
    confirmLabel: t("backup.restore.confirm"),
    cancelLabel: t("common.cancel"),
    destructive: !isFresh,
  };
}

export function repairNotice({ saved, lost }: RepairReport, wording: Wording): Words {
  const { t } = wording;
  return {
    title: t("backup.repair.done"),
    message: paragraphs(
      t("backup.repair.saved", { holdings: listOf(saved.counts, wording) }),
      Object.keys(lost).length === 0
        ? t("backup.repair.nothingLost")
        : t("backup.repair.lost", { holdings: listOf(lost, wording) }),
    ),
  };
}

export function faultText(error: unknown, { t }: Wording): string {
  if (error instanceof UnusableBackup) return t(`backup.restore.faults.${error.fault}`);
  return error instanceof Refusal ? failureText(error, t) : causeOf(error);
}

export const lastBackupText = ({ madeAt }: BackupStatus, { t, format }: Wording): string =>
  madeAt === null ? t("backup.never") : t("backup.last", { date: format.instant("date", madeAt) });

/** Only nothing reads as 0. */
export function storageSize(bytes: number, { t, format }: Wording): string {
  const megabytes = bytes && Math.max(0.1, bytes / 1e6);
  return t("backup.space.size", { megabytes: format.number(megabytes, megabytes < 10 ? 1 : 0) });
}

export function freeSpaceQuestion(
  before: number,
  { madeAt }: BackupStatus,
  wording: Wording,
): Question {
  const { t, format } = wording;
  const isSaved = madeAt !== null && madeAt >= before;
  return {
    title: t("backup.space.title", { date: format.instant("date", before) }),
    message: isSaved
      ? t("backup.space.saved", { date: format.instant("date", madeAt) })
      : t("backup.space.unsaved"),
    confirmLabel: t("backup.space.confirm"),
    cancelLabel: t("common.cancel"),
    destructive: true,
  };
}

/** What is said under Storage used. */
export function storageDetail(
  bytesAMonth: number | undefined,
  sharedBytes: number | undefined,
  wording: Wording,
): string | undefined {
  const line = (key: "growth" | "shared", bytes = 0): string[] =>
    bytes > 0 ? [wording.t(`backup.space.${key}`, { size: storageSize(bytes, wording) })] : [];
  return [...line("growth", bytesAMonth), ...line("shared", sharedBytes)].join(". ") || undefined;
}
