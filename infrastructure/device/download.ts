/** Long enough for any Save dialog. */
const KEPT_MS = 3_600_000;

const downloads: string[] = [];

/** In a browser only. */
export function download(content: Blob, name: string): void {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(content);
  link.download = name;
  link.click();
  downloads.push(link.href);
  setTimeout(() => URL.revokeObjectURL(link.href), KEPT_MS);
}

export function releaseDownloads(): void {
  for (const url of downloads.splice(0)) URL.revokeObjectURL(url);
}
