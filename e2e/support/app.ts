import path from "node:path";
import type { BrowserContext, Download, Locator, Page } from "playwright-core";
import { expect, onTestFinished } from "vitest";
import { stage } from "@/e2e/support/browser";
import { controlsOf } from "@/e2e/support/controls";
import type { Rig, RigSetup } from "@/rig/rig-types";
import { ROOT } from "@/scripts/tools.mjs";
import { VIEWPORTS } from "@/test-support/app/viewports";

export type AppOptions = RigSetup & {
  viewport?: keyof typeof VIEWPORTS;
  colorScheme?: "light" | "dark";
  locale?: string;
  timeZone?: string;
};

type TabName = "Devices" | "Groups" | "Analysis" | "History" | "Settings";

/** Fails the test on a page error, or on a request that leaves the page's origin. */
async function watchForFaults(context: BrowserContext) {
  const faults: string[] = [];
  context.on("weberror", (fault) => faults.push(fault.error().stack ?? fault.error().message));
  // React reports an error that a screen's boundary caught only to the console.
  context.on("console", (message) => {
    if (message.type() === "error") faults.push(message.text());
  });
  await context.route(
    (url) => url.origin !== stage.url,
    (route) => {
      faults.push(`A request left the app: ${route.request().url()}`);
      return route.abort();
    },
  );
  onTestFinished(async ({ task }) => {
    const name = `failed-${task.name.replace(/\W+/g, "-").slice(0, 80)}`;
    if (task.result?.state === "fail") await shoot(context.pages()[0], name);
    await context.close();
    expect(faults).toEqual([]);
  });
}

const shoot = (page: Page, name: string) =>
  page.screenshot({ path: path.join(ROOT, "e2e/output", `${name}.png`) });

const untilBooted = (page: Page) =>
  page
    .getByRole("tablist")
    .or(page.getByRole("alert"))
    .or(page.getByRole("progressbar", { name: /^Step/ }))
    .first()
    .waitFor({ timeout: 40_000 });

/** Playwright takes a no-break space for a plain one in a string, but not in a pattern. */
const anySpace = (text: string | RegExp) =>
  typeof text === "string" ? text : new RegExp(text.source.replaceAll(" ", "\\s"), text.flags);

/** With a plain space between a number and its unit, as a test writes it. */
export const plainText = async (element: Locator) =>
  (await element.innerText()).replaceAll("\u00a0", " ");

/** Calls through to the methods of something that lives in the page. */
function remote<Target>(call: (method: string, args: unknown[]) => Promise<unknown>) {
  type Remote = {
    [Name in keyof Target]: Target[Name] extends (...args: infer Args) => infer Result
      ? (...args: Args) => Promise<Awaited<Result>>
      : never;
  };
  return new Proxy(
    {},
    {
      get:
        (_, method: string) =>
        (...args) =>
          call(method, args),
    },
  ) as Remote;
}

function drive(page: Page) {
  const downloads: Download[] = [];
  page.on("download", (download) => downloads.push(download));
  return {
    page,
    ...controlsOf(page),
    rig: remote<Rig>((method, args) =>
      page.evaluate(([name, values]) => globalThis.gunRig[name](...values), [method, args]),
    ),
    /** Scripts the gun of this name. */
    gun: (name: string) =>
      remote<ReturnType<Rig["gun"]>>((method, args) =>
        page.evaluate(
          ([gun, call, values]) => globalThis.gunRig.gun(gun)[call](...values),
          [name, method, args],
        ),
      ),
    /** Runs in the page, so it sees nothing of the test but `argument`. */
    async inPage<Result, Argument>(
      work: (rig: Rig, argument: Argument) => Result,
      argument?: Argument,
    ): Promise<Awaited<Result>> {
      const rig = await page.evaluateHandle(() => globalThis.gunRig);
      return rig.evaluate(work, argument);
    },
    tab: (name: TabName) => page.getByRole("tab", { name, exact: true }).click(),
    press: (name: string | RegExp) => page.getByRole("button", { name, exact: true }).click(),
    type: (label: string | RegExp, text: string) =>
      page.getByRole("textbox", { name: label }).fill(text),
    /** Waits until this text can be seen. */
    see: (text: string | RegExp) =>
      page.getByText(anySpace(text)).filter({ visible: true }).first().waitFor(),
    /** Waits until this text cannot be seen. */
    miss: (text: string | RegExp) =>
      page
        .getByText(anySpace(text))
        .filter({ visible: true })
        .first()
        .waitFor({ state: "detached" }),
    pickLastShared() {
      page.once("filechooser", async (chooser) => chooser.setFiles(await downloads.at(-1).path()));
    },
    shot: (name: string) => shoot(page, name),
    /** Restarts the app. The database stays, and the guns carry on. */
    async reload() {
      await page.reload();
      await untilBooted(page);
    },
    /** The same app in another tab of the same browser. */
    openAnotherTab: () => openPage(page.context()),
  };
}

async function openPage(context: BrowserContext) {
  const page = await context.newPage();
  await page.goto(stage.url, { timeout: 40_000 });
  await untilBooted(page);
  return drive(page);
}

/** Opens a fresh install of the app, which is closed when the test ends. */
export async function launchApp(options: AppOptions = {}) {
  const { viewport = "phone", colorScheme, locale = "en-GB", timeZone, ...setup } = options;
  const context = await stage.browser.newContext({
    viewport: VIEWPORTS[viewport],
    colorScheme,
    locale,
    timezoneId: timeZone ?? "Europe/Berlin",
  });
  context.setDefaultTimeout(15_000);
  await watchForFaults(context);
  await context.addInitScript((gunRigSetup) => Object.assign(globalThis, { gunRigSetup }), setup);
  return openPage(context);
}

export type App = Awaited<ReturnType<typeof launchApp>>;
