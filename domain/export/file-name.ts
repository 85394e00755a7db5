import { lightFormat } from "date-fns/lightFormat";
import type { ExportRequest } from "@/domain/export/export-request";

/** "coating-demo-sessions-2027-01-11-090007.csv". It holds nothing that a user typed. */
export function exportFileName(request: ExportRequest, isDemo: boolean, now: number): string {
  const kind = request.content === "summaries" ? "sessions" : request.content;
  const stamp = lightFormat(now, "yyyy-MM-dd-HHmmss");
  return `coating-${isDemo ? "demo-" : ""}${kind}-${stamp}.${request.format}`;
}
