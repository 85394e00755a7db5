// @vitest-environment jsdom
import { afterEach, expect, it, vi } from "vitest";
import { outgoingFiles } from "../outgoing-files.web";

afterEach(() => vi.restoreAllMocks());

it("counts a hidden tab and a closing page as leaving", async () => {
  const visibility = vi.spyOn(document, "visibilityState", "get").mockReturnValue("visible");
  const { foreground } = await import("../foreground.web");
  const seen = [];
  foreground.onChange((inFront) => seen.push(inFront));
  window.dispatchEvent(new Event("pagehide"));
  window.dispatchEvent(new Event("pageshow"));
  visibility.mockReturnValue("hidden");
  document.dispatchEvent(new Event("visibilitychange"));
  window.dispatchEvent(new Event("pagehide"));
  expect(seen).toEqual([false, true, false]);
});

it("downloads an export under its name, and lets go of it when asked", async () => {
  const offered = vi.spyOn(URL, "createObjectURL").mockReturnValue("blob:export");
  const revoked = vi.spyOn(URL, "revokeObjectURL").mockReturnValue();
  const click = vi.spyOn(HTMLAnchorElement.prototype, "click").mockReturnValue();
  const file = outgoingFiles.create("sessions.csv", "text/csv");
  file.append("µA\n");
  file.append("22\n");
  await file.share();
  expect(offered.mock.calls[0][0]).toMatchObject({ type: "text/csv", size: 7 });
  expect(click.mock.contexts[0]).toMatchObject({ download: "sessions.csv", href: "blob:export" });
  outgoingFiles.removeAll();
  expect(revoked.mock.calls).toEqual([["blob:export"]]);
});
