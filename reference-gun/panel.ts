import { SETPOINT_MAXIMA } from "@/domain/guns/gun";
import type { SimulatedGun } from "@/infrastructure/simulator/simulated-gun";

const BUTTONS = new Map<string, (gun: SimulatedGun) => void>([
  ["on", (gun) => gun.set({ powered: true })],
  ["off", (gun) => gun.set({ powered: false })],
  ["spray", (gun) => gun.set({ trigger: "on" })],
  ["rest", (gun) => gun.set({ trigger: "off" })],
  ["clog", (gun) => gun.set({ clogged: true })],
  ["clear", (gun) => gun.set({ clogged: false })],
  ["drop", (gun) => gun.dropLink()],
]);

export const PANEL_HELP = `Type ${[...BUTTONS.keys()].join(", ")}, or a voltage from 0 to ${SETPOINT_MAXIMA.kV} kV.`;

/** Takes a typed line as the gun's own panel would. False when it means nothing. */
export function press(gun: SimulatedGun, line: string): boolean {
  const typed = line.trim().toLowerCase();
  const kV = Number(/^(\d+(?:[.,]\d)?)\s*(?:kv)?$/.exec(typed)?.[1]?.replace(",", "."));
  const isVoltage = kV <= SETPOINT_MAXIMA.kV;
  if (isVoltage) gun.changeAtGun({ kV });
  BUTTONS.get(typed)?.(gun);
  return isVoltage || BUTTONS.has(typed);
}
