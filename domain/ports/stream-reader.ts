import type { Block, BlockHead, GunEvent, GunSpan } from "@/domain/stream/stream";

/** Unassigned spraying of one gun, without a long pause and within one quarter-hour. */
export type HeldPiece = GunSpan & { wallAt: number; powder: number };

/** An open session owns all that its gun will report. */
export type OwnedSpan = GunSpan & { runId: number; open: boolean };

/** What is stored of the guns' streams. Each call gives what touches the span, in order. */
export type StreamReader = {
  heads(span: GunSpan): Promise<BlockHead[]>;
  blocks(span: GunSpan, limit: number): Promise<Block[]>;
  /** They begin with the latest of each kind before the span. */
  events(span: GunSpan): Promise<GunEvent[]>;
  owned(span: GunSpan): Promise<OwnedSpan[]>;
  /** The spans of bag tests, in any order. They may lie within a session. */
  bagged(span: GunSpan): Promise<GunSpan[]>;
  held(span: GunSpan): Promise<HeldPiece[]>;
};
