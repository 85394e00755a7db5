import { lightFormat } from "date-fns/lightFormat";

/** "coating-demo-sessions-2027-01-11-090007.csv". It holds nothing that a user typed. */
export function outgoingName(kind: string, ending: string, isDemo: boolean, now: number): string {
  const stamp = lightFormat(now, "yyyy-MM-dd-HHmmss");
  return `coating-${isDemo ? "demo-" : ""}${kind}-${stamp}.${ending}`;
}
