import type { Rig, RigSetup } from "@/rig/rig-types";
import type { Name } from "@/test-support/app/names";

/** What Chromium and the native renderer can both do. Only the topmost sheet or dialog is reached. */
export type Driver = {
  tab(name: string): Promise<void>;
  /** Takes the first control of this role and name. */
  tap(role: string, name: Name): Promise<void>;
  type(label: Name, text: string): Promise<void>;
  select(label: string, option: string): Promise<void>;
  /** Android's back button, on a sheet or dialog. */
  dismiss(): Promise<void>;
  /** Waits for a control. */
  find(role: string, name: Name): Promise<unknown>;
  has(role: string, name: Name): Promise<boolean>;
  /** How many sheets and dialogs are open. */
  layers(): Promise<number>;
  see(text: Name): Promise<unknown>;
  miss(text: Name): Promise<unknown>;
  reload(): Promise<void>;
  /** The next file picker gives the file that was shared last. */
  pickLastShared(): void;
  /** Chromium reaches these across the page's edge: await each call, and pass only plain data. */
  rig: Omit<Rig, "services" | "workspace" | "gun">;
  gun: Rig["gun"];
};

/** Checks what is on the screen now, as the stop of this name. */
export type Look = (name: string) => Promise<void>;

/** Each file in `areas/` exports one as `area`, which is walked on a fresh install. */
export type Area = { setup: RigSetup; walk(guide: Guide): Promise<void> };

type Guide = ReturnType<typeof createGuide>;

export const starting = (name: string) => new RegExp(`^${name}`, "i");

export function createGuide(app: Driver, look: Look) {
  const tap = (name: Name) => app.tap("button", name);
  const back = () => tap(/^(Back|Close|Cancel)$/);

  async function until(wanted: string, holds: () => Promise<boolean>) {
    const deadline = Date.now() + 15_000;
    while (!(await holds())) {
      if (Date.now() > deadline) throw new Error(`Waited in vain for ${wanted}`);
      await new Promise((resolve) => setTimeout(resolve, 50));
    }
  }

  /** Closes every sheet and dialog. */
  const dismiss = () =>
    until("the sheets to close", async () => {
      await app.dismiss();
      return (await app.layers()) === 0;
    });

  return {
    app,
    look,
    tap,
    back,
    dismiss,
    choose: (name: Name) => app.tap("radio", name),
    /** Looks at the sheet or dialog that a button opens, and closes it. */
    async peek(button: Name, name: string) {
      const before = await app.layers();
      await tap(button);
      await until(`the sheet ${name}`, async () => (await app.layers()) > before);
      await look(name);
      await dismiss();
    },
    /** Looks at the screen that a button opens, does more there, and comes back. */
    async visit(button: Name, name: string, more?: () => unknown) {
      await tap(button);
      await look(name);
      await more?.();
      await back();
    },
  };
}
