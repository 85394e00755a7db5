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

// A download is no file of the app's, and goes with the page.
export const outgoingFiles: OutgoingFiles = {
  create,
  bytes: () => 0,
  expireLeftovers() {},
  removeAll: releaseDownloads,
};
