import { FLOW_FLAGS, flagMark } from "@/components/flow/flag-view";
import { shortNames } from "@/components/guns/short-names";
import type { Wording } from "@/components/wording";
import type { IconId, InkTone } from "@/design-system";
import { type PresetBook, presetHeld } from "@/domain/catalogue/presets";
import type { FlowFlag } from "@/domain/flow/flow-flag";
import type { GunState } from "@/domain/guns/gun";

const NAMED_UP_TO = 2;
const NAMES_MAX_LENGTH = 18;
const ONE_NAME_MAX_LENGTH = 14;

type NamedGun = { id: string; name: string; flag?: FlowFlag };

type MemberGlance = NamedGun & Pick<GunState, "link" | "setpoints">;

export type Exception = {
  key: string;
  mark: { label: string; icon: IconId; tone: InkTone };
  /** The label with every name whole, for a screen reader. */
  spoken: string;
  serials: string[];
};

/** "A3, A5", or "4 guns" where the names would not fit. One gun is always named. */
function namesOf(members: readonly NamedGun[], among: readonly NamedGun[], { t }: Wording): string {
  const names = members.map((member) => member.name).join(", ");
  if (members.length === 1) {
    const others = among.map((gun) => gun.name);
    return shortNames([names, ...others], ONE_NAME_MAX_LENGTH)[0] ?? names;
  }
  const fits = members.length <= NAMED_UP_TO && names.length <= NAMES_MAX_LENGTH;
  return fits ? names : t("runs.guns", { count: members.length });
}

function entry(
  key: string,
  who: NamedGun[],
  shown: string,
  markFor: (guns: string) => Exception["mark"],
): Exception[] {
  const [first] = who;
  if (!first) return [];
  const spoken = markFor(who.length === 1 ? first.name : shown).label;
  return [{ key, mark: markFor(shown), spoken, serials: who.map((member) => member.id) }];
}

export const isWarning = ({ tone }: Exception["mark"]): boolean =>
  tone === "loss" || tone === "powder";

/** "A3, A5 low flow". A shortened name stays distinct `among` these. */
export function flowExceptions(
  guns: readonly NamedGun[],
  among: readonly NamedGun[],
  wording: Wording,
): Exception[] {
  return FLOW_FLAGS.flatMap((flag) => {
    const who = guns.filter((gun) => gun.flag === flag);
    return entry(flag, who, namesOf(who, among, wording), (names) =>
      flagMark(flag, wording, names),
    );
  });
}

/** Worst first, so that a narrow screen shows what matters: "A5 no data · A3 modified · 8 on Matte black". */
export function exceptionsView(
  members: readonly MemberGlance[],
  book: PresetBook,
  wording: Wording,
): Exception[] {
  const { t } = wording;
  const live = members.filter((member) => member.link === "live");
  const byPreset = new Map<string, { name: string; holders: MemberGlance[] }>();
  const anyPreset = book.recipes.length + book.setups.length > 0;
  const modified: MemberGlance[] = [];
  for (const member of live) {
    const preset = member.setpoints && presetHeld(book, member.id, member.setpoints);
    if (preset) {
      const holders = [...(byPreset.get(preset.id)?.holders ?? []), member];
      byPreset.set(preset.id, { name: preset.name, holders });
    } else if (member.setpoints && anyPreset) modified.push(member);
  }

  const named = (
    key: "noData" | "modified",
    who: MemberGlance[],
    icon: IconId,
    tone: InkTone,
  ): Exception[] =>
    entry(key, who, namesOf(who, members, wording), (guns) => ({
      label: t(`groups.exception.${key}`, { guns }),
      icon,
      tone,
    }));
  const silent = members.filter((member) => member.link !== "live");
  const presets = [...byPreset].sort(([, a], [, b]) => a.holders.length - b.holders.length);
  const most = presets[presets.length - 1]?.[1].holders.length ?? 0;

  return [
    ...named("noData", silent, "link-off", "loss"),
    ...flowExceptions(live, members, wording),
    ...named("modified", modified, "tune", most > 0 ? "powder" : "muted"),
    ...presets.flatMap(([id, { name, holders }]) => {
      const odd = holders.length < most;
      const count = wording.format.number(holders.length);
      return entry(id, holders, namesOf(holders, members, wording), (names) => ({
        label: t("groups.exception.on", { guns: odd ? names : count, preset: name }),
        icon: odd ? "palette" : "check",
        tone: odd ? "powder" : "ink",
      }));
    }),
  ];
}
