import type { FlowRequest, RunFlows } from "@/domain/ports/run-archive";
import { isBagged } from "@/domain/samples/correction";
import { FlowSlots } from "@/domain/samples/flow-slots";
import { columnsOf } from "@/domain/stream/block";
import { SLICE_MS, unpackOutline } from "@/domain/stream/outline";
import type { SqlDriver } from "@/infrastructure/sqlite/connection/driver";
import { BAG_TOUCHES, touches } from "@/infrastructure/sqlite/stream/stream-reader";

/** Narrower slots hold about one sample, and from the second size on outlines are fine enough. */
const MEAN_FROM_SLOT_MS = 2000;
const OUTLINE_FROM_SLOT_MS = 4000;

/** Its times are instants, and its digits are its outline or its readings. */
type FlowBlock = [fromMs: number, toMs: number, readings: number, digits: string];
/** Its bag tests and its blocks are JSON lists. */
type GunRow = Record<"id" | "firstAt" | "lastAt" | "flowFactor", number> &
  Record<"bagged" | "blocks", string>;
type Visit = (fromMs: number, toMs: number, powder: number) => void;

// One row for each gun, since each row is a call into native code.
const blocksOfGuns = (digits: "outline" | "packed"): string => `
  WITH span AS MATERIALIZED (
    SELECT ? AS isDemo, id, serial, fromAt, toAt, startedAt - zeroMs AS originAt,
      flowFactor, firstSampleAt - fromAt AS shiftMs,
      max(?, firstSampleAt) AS firstAt, min(?, lastSampleAt) AS lastAt
    FROM session WHERE runId = ? AND fromAt NOT NULL)
  SELECT id, firstAt, lastAt, flowFactor, (
    SELECT json_group_array(json_object('fromAt', bag.fromAt + shiftMs, 'toAt', bag.toAt + shiftMs))
    FROM bagSpan AS bag WHERE ${BAG_TOUCHES}
  ) AS bagged, (
    SELECT json_group_array(json_array(originAt + fromMs, originAt + toMs, readings, hex(${digits})))
    FROM block WHERE ${touches("block")} AND originAt + toMs >= firstAt AND originAt + fromMs <= lastAt
  ) AS blocks FROM span`;

function visitSlices([fromMs, toMs, , outline]: FlowBlock, visit: Visit): void {
  unpackOutline(outline, toMs - fromMs).forEach((powder, index) => {
    const at = fromMs + index * SLICE_MS;
    visit(at, Math.min(at + SLICE_MS, toMs), powder);
  });
}

function visitReadings([fromMs, , readings, packed]: FlowBlock, visit: Visit): void {
  const column = columnsOf({ packed, readings });
  const gaps = column("gap");
  let at = fromMs;
  column("powder").forEach((powder, index) => {
    at += gaps[index] ?? 0;
    visit(at, at, powder);
  });
}

export async function readFlows(
  sql: SqlDriver,
  isDemo: number,
  { runId, fromMs, toMs, slotMs }: FlowRequest,
): Promise<RunFlows> {
  const outlined = slotMs >= OUTLINE_FROM_SLOT_MS;
  const guns = await sql.rows<GunRow>(blocksOfGuns(outlined ? "outline" : "packed"), [
    isDemo,
    fromMs,
    toMs,
    runId,
  ]);
  const meanOverMs = slotMs < MEAN_FROM_SLOT_MS ? 0 : Math.max(slotMs, outlined ? SLICE_MS : 0);
  const flows: RunFlows = { meanOverMs, bySession: {} };
  for (const { id, firstAt, lastAt, flowFactor, bagged, blocks } of guns) {
    const tests = JSON.parse(bagged);
    const slots = new FlowSlots(meanOverMs > 0 ? slotMs : 1);
    const visit: Visit = (from, to, powder) => {
      if (to < firstAt || from > lastAt) return;
      const own = isBagged((from + to) / 2, tests) ? 0 : powder * flowFactor;
      slots.add(Math.max(from, firstAt), Math.min(to, lastAt), own);
    };
    for (const block of (JSON.parse(blocks) as FlowBlock[]).sort((a, b) => a[0] - b[0])) {
      (outlined ? visitSlices : visitReadings)(block, visit);
    }
    flows.bySession[id] = slots.points();
  }
  return flows;
}
