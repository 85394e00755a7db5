import type { Services } from "@/composition/services";
import type { Workspace } from "@/composition/workspace";
import type { Powder, Recipe } from "@/domain/catalogue/entries";
import type { Prices } from "@/domain/costs/prices";
import type { RadioStatus } from "@/domain/guns/fleet";
import type { UserPreferences } from "@/domain/preferences";
import type { RunEdit } from "@/domain/runs/run";
import type { BoothOptions, SimulatedPermission } from "@/infrastructure/simulator/booth";
import type {
  GunSwitches,
  SimulatedGun,
  SimulatedGunOptions,
} from "@/infrastructure/simulator/simulated-gun";

export type RigGun = Partial<SimulatedGunOptions & GunSwitches> & {
  name: string;
  /** False leaves it for a scan to find. */
  paired?: boolean;
};

/** What a test sets before the page loads. Records are seeded on the first load only. */
export type RigSetup = Pick<BoothOptions, "connectMs" | "echoMs" | "linkLimit"> & {
  /** A number gives that many paired guns, named A1, A2 and so on. */
  guns?: number | readonly RigGun[];
  permission?: SimulatedPermission;
  radioStatus?: RadioStatus;
  /** The app's date at the first load, as an ISO string. */
  now?: string;
  holdClock?: boolean;
  /** The system's text size, as a multiple of the usual one. */
  fontScale?: number;
  prices?: Partial<Prices>;
  preferences?: Partial<UserPreferences>;
  recipes?: readonly (Partial<Recipe> & { name: string })[];
  powders?: readonly (Partial<Powder> & { name: string })[];
  /** A group holds every paired gun unless `guns` names some. */
  groups?: readonly { name: string; guns?: readonly string[] }[];
};

export type RunToRecord = {
  seconds: number;
  /** Gun names; every paired gun, or the group's, if left out. */
  guns?: readonly string[];
  group?: string;
  job?: string;
  powder?: string;
  edit?: RunEdit;
};

/** What a test can do while the page runs. */
export type Rig = {
  services(): Services;
  workspace(): Workspace;
  gun(name: string): SimulatedGun;
  setPermission(permission: SimulatedPermission): void;
  setRadioStatus(status: RadioStatus): void;
  now(): number;
  holdClock(held?: boolean): void;
  /** Passes time timer by timer, as it would really go. */
  play(ms: number): Promise<void>;
  /** Passes time in long strides, for guns that only report. */
  fastForward(ms: number): Promise<void>;
  /** Records and stops a run with exactly this much counted time, and gives its id. */
  recordRun(run: RunToRecord): Promise<number>;
  /** Makes every write fail, as on a full disk. */
  failWrites(failing: boolean): void;
  /** The next launch stands still once its storage is ready, on the last screen that it showed. */
  stallNextLaunch(): void;
  /** A backup then never gets its share sheet, so its progress stays on screen. */
  stallBackupSharing(): void;
  /** Runs statements on the app's database, behind the app's back. */
  sql(script: string): Promise<void>;
  /** The haptics, wakefulness and settings calls so far, such as "haptics.fail". */
  deviceCalls(): string[];
};
