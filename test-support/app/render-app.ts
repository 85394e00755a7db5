import { createEvent } from "@testing-library/react";
import { useLocales } from "expo-localization";
import { createRoot } from "react-dom/client";
import { expect, onTestFinished, vi } from "vitest";
import type { RigSetup } from "@/rig/rig-types";
import { controls, isOnScreen, nameOf, shown, textOf, topLayer } from "@/test-support/app/dom";
import { installApp } from "@/test-support/app/install";
import { holds, type Name } from "@/test-support/app/names";
import { VIEWPORTS } from "@/test-support/app/viewports";

export type AppOptions = RigSetup & {
  viewport?: keyof typeof VIEWPORTS;
  locale?: string;
  timeZone?: string;
};

/** Tries until `find` gives something, and else fails with what the screen shows. */
async function until<Found>(wanted: string, find: () => Found) {
  try {
    return await vi.waitUntil(find, { timeout: 15_000, interval: 20 });
  } catch (cause) {
    throw new Error(`Waited for ${wanted}. On top is: ${textOf(topLayer())}`, { cause });
  }
}

const isEnabled = (one: Element) => !one.matches('[aria-disabled="true"], :disabled, [readonly]');

const usable = (role: string, name: Name) =>
  until(`an enabled ${role} ${name}`, () => controls(role, name).slice(0, 1).find(isEnabled));

/** Lets the writes and reads that an action began come to their end. */
const settle = () => new Promise((resolve) => setTimeout(resolve));

async function tap(role: string, name: Name) {
  await usable(role, name);
  // A control that has only just been enabled hears nothing until its effects have run.
  await settle();
  const control = await usable(role, name);
  control.focus();
  control.click();
  await settle();
}

async function fill(control: HTMLElement, value: string) {
  control.focus();
  control.dispatchEvent(createEvent.change(control, { target: { value } }));
  await settle();
}

const screen = {
  tap,
  tab: (name: string) => tap("tab", name),
  press: (name: Name) => tap("button", name),
  choose: (name: Name) => tap("radio", name),
  type: async (label: Name, text: string) => fill(await usable("textbox", label), text),
  /** Types, and presses Enter. */
  async enter(label: Name, text: string) {
    const field = await usable("textbox", label);
    await fill(field, text);
    field.dispatchEvent(createEvent.keyDown(field, { key: "Enter" }));
    await settle();
  },
  pickDate: async (label: Name, isoDay: string) => fill(await usable("date", label), isoDay),
  async select(label: Name, option: Name) {
    const list = (await usable("combobox", label)) as HTMLSelectElement;
    const { value } = await until(`the option ${option}`, () =>
      [...list.options].find(({ text }) => text === option || (option as RegExp).test?.(text)),
    );
    await fill(list, value);
  },
  /** Android's back button, on a sheet or dialog. */
  async dismiss() {
    document.dispatchEvent(createEvent.keyUp(document, { key: "Escape" }));
    await settle();
  },
  see: (text: Name) => until(`the text ${text}`, () => isOnScreen(text)),
  miss: (text: Name) => until(`the text ${text} to go`, () => !isOnScreen(text)),
  /** Waits until the element with this test id shows the text. */
  seeIn: (testId: string, text: Name) =>
    until(`${text} in ${testId}`, () =>
      shown(`[data-testid="${testId}"]`).some((one) => holds(textOf(one), text)),
    ),
  /** Waits for a control, enabled or not. */
  find: (role: string, name?: Name) => until(`a ${role} ${name}`, () => controls(role, name)[0]),
  /** The names of the controls that are there now. */
  names: (role: string, name?: Name) => controls(role, name).map(nameOf),
  value: (label: Name) => (controls("textbox", label)[0] as HTMLInputElement)?.value,
  isChecked: (name: Name) => controls("checkbox", name)[0]?.ariaChecked === "true",
  currentTab: () => shown('[role=tab][aria-selected="true"]').map(nameOf)[0],
  /** What the element with this test id, or the whole screen, shows now. */
  text(testId?: string) {
    const [element] = testId ? shown(`[data-testid="${testId}"]`) : [document.body];
    return element ? textOf(element) : "";
  },
};

/** Renders a fresh install of the whole app. A `console.error` fails the test. */
export async function renderApp(options: AppOptions = {}) {
  const { viewport = "phone", locale = "en-GB", timeZone = "Europe/Berlin", ...setup } = options;
  vi.stubEnv("TZ", timeZone);
  vi.mocked(useLocales).mockReturnValue([{ languageTag: locale }] as never);
  vi.stubGlobal("visualViewport", { ...VIEWPORTS[viewport], scale: 1 });
  window.dispatchEvent(new Event("resize"));
  const errors = vi.spyOn(console, "error");
  const install = installApp(setup);
  // Not through `act`, which would hold back what a phone draws at once.
  const host = document.body.appendChild(document.createElement("div"));
  const root = createRoot(host);
  onTestFinished(() => {
    root.unmount();
    host.remove();
    install.kill();
    // Victory's charts hand a browser this prop, which only React's development build remarks on.
    const logged = errors.mock.calls.filter((call) => !call.includes("accessibilityHint"));
    errors.mockRestore();
    expect(logged).toEqual([]);
  });
  root.render(await install.launch());
  await until("the app to start", () => shown("[role=tablist], [role=alert]")[0]);

  return {
    ...screen,
    get rig() {
      return install.rig;
    },
    gun: (name: string) => install.rig.gun(name),
    /** What the app has written to share. */
    files: install.files,
    /** Its database files, with the backups that it shared and the file to pick. */
    disk: install.disk,
    setInFront: (inFront: boolean) => install.inFront.set(inFront),
    /** Kills and restarts the app. The database stays, and the guns carry on. */
    async reload() {
      root.render(null);
      await until("the app to close", () => host.childElementCount === 0);
      install.kill();
      root.render(await install.launch());
      await settle();
    },
  };
}

export type App = Awaited<ReturnType<typeof renderApp>>;
