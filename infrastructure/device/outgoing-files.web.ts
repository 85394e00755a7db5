import type { OutgoingFile, OutgoingFiles } from "@/domain/ports/device-features";
import { download, releaseDownloads } from "@/infrastructure/device/download";

function create(name: string, mimeType: string): OutgoingFile {
  let parts: Blob[] = [];
  return {
    append(text) {
      parts.push(new Blob([text]));
    },
    async share() {
      download(new Blob(parts, { type: mimeType }), name);
    },
    discard() {
      parts = [];
    },
  };
}

export const outgoingFiles: OutgoingFiles = { create, removeAll: releaseDownloads };
