import { cleanup, fireEvent, render } from "@testing-library/react";
import { useLocales } from "expo-localization";
import { expect, onTestFinished, vi } from "vitest";
import type { RigSetup } from "@/rig/rig-types";
import {
  controls,
  isOnScreen,
  type Name,
  nameOf,
  shown,
  textOf,
  topLayer,
} from "@/test-support/app/dom";
import { installApp } from "@/test-support/app/install";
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
    throw new Error(`Waited for ${wanted}. The screen shows: ${textOf(document.body)}`, { cause });
  }
}

const isEnabled = (one: Element) => !one.matches('[aria-disabled="true"], :disabled, [readonly]');

const usable = (role: string, name: Name) =>
  until(`an enabled ${role} ${name}`, () => controls(role, name).slice(0, 1).find(isEnabled));

/** Lets the writes and reads that an action began come to their end. */
const settle = () => new Promise((resolve) => setTimeout(resolve));

async function tap(role: string, name: Name) {
  const control = await usable(role, name);
  control.focus();
  fireEvent.click(control);
  await settle();
}

async function fill(control: HTMLElement, value: string) {
  control.focus();
  fireEvent.change(control, { target: { value } });
  await settle();
}

const screen = {
  tap,
  tab: (name: string) => tap("tab", name),
  press: (name: Name) => tap("button", name),
  choose: (name: Name) => tap("radio", name),
  type: async (label: Name, text: string) => fill(await usable("textbox", label), text),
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
    fireEvent.keyUp(topLayer(), { key: "Escape" });
    await settle();
  },
  see: (text: Name) => until(`the text ${text}`, () => isOnScreen(text)),
  miss: (text: Name) => until(`the text ${text} to go`, () => !isOnScreen(text)),
  /** Waits for a control, enabled or not. */
  find: (role: string, name?: Name) => until(`a ${role} ${name}`, () => controls(role, name)[0]),
  /** The names of the controls that are there now. */
  names: (role: string, name?: Name) => controls(role, name).map(nameOf),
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
  onTestFinished(() => {
    install.kill();
    const logged = [...errors.mock.calls];
    errors.mockRestore();
    expect(logged).toEqual([]);
  });
  render(await install.launch());
  await until("the app to start", () => shown("[role=tablist], [role=alert]")[0]);

  return {
    ...screen,
    get rig() {
      return install.rig;
    },
    gun: (name: string) => install.rig.gun(name),
    /** What the app has written to share. */
    files: install.files,
    setInFront: (inFront: boolean) => install.inFront.set(inFront),
    /** Kills and restarts the app. The database stays, and the guns carry on. */
    async reload() {
      cleanup();
      install.kill();
      render(await install.launch());
      await settle();
    },
  };
}

export type App = Awaited<ReturnType<typeof renderApp>>;
