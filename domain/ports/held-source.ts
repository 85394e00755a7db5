import type { Span } from "@/core/span";
import type { HeldPiece } from "@/domain/ports/stream-reader";

/** Unassigned powder, by the wall clock. */
export type HeldSource = {
  /** In the order of the stream. */
  pieces(span: Span): Promise<HeldPiece[]>;
  /** The sum for each quarter-hour that has any, with an instant in it; oldest first. */
  quarters(span: Span, serials?: readonly string[]): Promise<{ wallAt: number; powder: number }[]>;
};
