import type { OutgoingFile, OutgoingFiles } from "@/domain/ports/device-features";

const downloads: string[] = [];

function create(name: string, mimeType: string): OutgoingFile {
  let parts: Blob[] = [];
  return {
    append(text) {
      parts.push(new Blob([text]));
    },
    async share() {
      const link = document.createElement("a");
      link.href = URL.createObjectURL(new Blob(parts, { type: mimeType }));
      link.download = name;
      link.click();
      downloads.push(link.href);
    },
    discard() {
      parts = [];
    },
  };
}

export const outgoingFiles: OutgoingFiles = {
  create,
  removeAll() {
    for (const url of downloads.splice(0)) URL.revokeObjectURL(url);
  },
};
