import { expect, it } from "vitest";
import { COLUMNS } from "@/domain/export/columns";
import { sessionRows } from "@/domain/export/export-rows";
import { createSteadyShop } from "@/test-support/steady-shop";

const TIMES = { local: String, utc: String };

function altered(value, by) {
  if (value === null) return { id: "other", name: "Other" };
  if (typeof value === "boolean") return !value;
  if (typeof value !== "object") return typeof value === "number" ? value + by : `${value}x`;
  if (Array.isArray(value)) return [...value, value[0]];
  const inner = Object.entries(value).map(([key, one]) => [
    key,
    one === null ? 1 : altered(one, by),
  ]);
  return Object.fromEntries(inner);
}

const rowsOf = (run) =>
  JSON.stringify(
    sessionRows(run, run.sessions, TIMES).map((row) =>
      COLUMNS.session.map(([, read]) => read(row)),
    ),
  );

/** The fields of `record` that can change while the rows stay the same. */
const unexported = (record, runWith) =>
  Object.keys(record).filter((field) =>
    [-60_000, 60_000].every(
      (by) =>
        rowsOf(runWith({ ...record, [field]: altered(record[field], by) })) ===
        rowsOf(runWith(record)),
    ),
  );

it("shows every field of a run and of a session in the export", async () => {
  const shop = await createSteadyShop();
  const runId = shop.record();
  await shop.seconds(10);
  await shop.workspace.recorder.stop(runId);
  const run = await shop.workspace.runs.get(runId);
  const [session] = run.sessions;
  const unrecorded = { ...session, state: "notRecorded" };
  const withSession = (one) => ({ ...run, sessions: [one] });

  // Each row gives its job and its session's own end, and places in the streams mean nothing outside the app.
  expect(unexported(run, (one) => one)).toEqual(["chargedToNext", "streamAt", "endedAt"]);
  // A gap of unknown length shows as `incomplete`.
  expect(unexported(unrecorded, withSession)).toEqual(["span", "unknownGap"]);
});
