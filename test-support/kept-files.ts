import type { OutgoingFiles } from "@/domain/ports/device-features";

/** Files in memory. `onAppend` runs before each write, and may throw as a full disk would. */
export function createKeptFiles() {
  const files = {
    kept: [] as { name: string; mimeType: string; chunks: string[]; shared: boolean }[],
    onAppend: (_text: string) => {},
    create(name, mimeType) {
      const file = { name, mimeType, chunks: [], shared: false };
      files.kept.push(file);
      return {
        append(text) {
          files.onAppend(text);
          file.chunks.push(text);
        },
        async share() {
          file.shared = true;
        },
        discard() {
          files.kept = files.kept.filter((other) => other !== file);
        },
      };
    },
    /** Keeps the page itself, which a phone would print. */
    async sharePdf(name, html) {
      files.kept.push({ name, mimeType: "application/pdf", chunks: [html], shared: true });
    },
    bytes: (): number => files.kept.flatMap(({ chunks }) => chunks).join("").length,
    expireLeftovers() {},
    removeAll() {
      files.kept = [];
    },
  };
  return files satisfies OutgoingFiles;
}
