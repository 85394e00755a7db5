import type { Span } from "@/core/span";
import type { HeldPiece } from "@/domain/ports/stream-reader";

/** Unassigned powder, by the wall clock. */
export type HeldSource = {
  /** In the order of the stream. */
  pieces(span: Span): Promise<HeldPiece[]>;
  /** Of these guns, or of all. */
  powder(span: Span, serials?: readonly string[]): Promise<number>;
  /** When the last piece began; blank without any. */
  lastAt(span: Span, serials?: readonly string[]): Promise<number | null>;
};
