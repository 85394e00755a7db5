import fc from "fast-check";
import { expect, it } from "vitest";
import { BlockWriter, unpack } from "@/domain/stream/block";
import { SLICE_MS, unpackOutline } from "@/domain/stream/outline";
import { NO_CONDITION } from "@/domain/stream/stream";

const value = fc.oneof(fc.constant(0), fc.constant(700), fc.nat(20), fc.nat(65_535));
const step = fc.record({
  gapMs: fc.oneof({ weight: 30, arbitrary: fc.constant(1000) }, fc.integer({ min: 1, max: 9000 })),
  slipMs: fc.constantFrom(0, 0, 0, 0, 20, -999),
  measures: fc.record({ voltage: value, current: value, powder: value, air: value, power: value }),
  stored: fc.boolean(),
});

function packed(steps) {
  const writer = new BlockWriter("A");
  const blocks = new Map();
  const store = () => writer.takeBlocks().map((block) => blocks.set(block.fromAt, block));
  let [at, offsetMs] = [1.8e12, 5];
  const samples = steps.map(({ gapMs, slipMs, measures, stored }) => {
    offsetMs += gapMs;
    at += Math.max(1, gapMs + slipMs);
    const sample = { ...measures, at, offsetMs, wallShiftMs: -7, condition: NO_CONDITION };
    writer.add(sample);
    if (stored) store();
    return sample;
  });
  store();
  return { samples, blocks: [...blocks.values()] };
}

it("unpacks exactly what was packed, however often a block was stored as it grew", () => {
  fc.assert(
    fc.property(fc.array(step, { maxLength: 700, size: "max" }), (steps) => {
      const { samples, blocks } = packed(steps);
      expect(blocks.flatMap(unpack)).toEqual(samples);
    }),
    { numRuns: 25, seed: 14 },
  );
});

it("outlines each slice of a block with the mean of its readings", () => {
  fc.assert(
    fc.property(fc.array(step, { maxLength: 700, size: "max" }), (steps) => {
      for (const block of packed(steps).blocks) {
        const slices = [];
        for (const { offsetMs, powder } of unpack(block)) {
          const at = Math.floor((offsetMs - block.fromMs) / SLICE_MS);
          slices[at] = [...(slices[at] ?? []), powder];
        }
        expect([...unpackOutline(block.outline, block.toMs - block.fromMs)]).toEqual(
          slices.map((flows) => Math.round(flows.reduce((a, b) => a + b) / flows.length)),
        );
      }
    }),
    { numRuns: 25, seed: 14 },
  );
});

it("calls a block damaged that is zeroed or cut short", () => {
  const measures = (n) => ({ voltage: n, current: 3, powder: n % 9, air: 400, power: 300 });
  const steps = Array.from({ length: 300 }, (_, n) => ({
    gapMs: 1000,
    slipMs: 0,
    measures: measures(n),
  }));
  const [block] = packed(steps).blocks;
  const half = block.packed.slice(0, block.packed.length / 2);
  for (const digits of ["", half, half.padEnd(block.packed.length, "0")]) {
    expect(() => unpack({ ...block, packed: digits })).toThrow("damaged");
  }
});
