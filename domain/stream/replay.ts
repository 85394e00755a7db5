import { unpack } from "@/domain/stream/block";
import { common } from "@/domain/stream/gun-spans";
import type { Block, BlockHead, GunSpan, StreamSample } from "@/domain/stream/stream";

/** Few enough that the screen and the recorder get their turn between two pages. */
const PAGE_BLOCKS = 8;

type BlockSource = {
  heads(span: GunSpan): Promise<BlockHead[]>;
  blocks(span: GunSpan, limit: number): Promise<Block[]>;
};

/** Visits the span's stored readings in order, until `visit` returns true. */
export async function replay(
  source: BlockSource,
  span: GunSpan,
  visit: (sample: StreamSample) => unknown,
): Promise<void> {
  for (let { fromAt } = span; fromAt <= span.toAt; ) {
    const page = await source.blocks({ ...span, fromAt }, PAGE_BLOCKS);
    for (const block of page) {
      for (const sample of unpack(block)) {
        if (sample.at > span.toAt) return;
        if (sample.at >= fromAt && visit(sample) === true) return;
      }
      fromAt = block.toAt + 1;
    }
    if (page.length < PAGE_BLOCKS) return;
  }
}

export async function countReadings(source: BlockSource, span: GunSpan): Promise<number> {
  let count = 0;
  for (const head of await source.heads(span)) {
    if (head.fromAt >= span.fromAt && head.toAt <= span.toAt) count += head.readings;
    else await replay(source, common(span, head), () => ++count);
  }
  return count;
}
