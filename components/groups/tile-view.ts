import { valuesText } from "@/components/batch/change-text";
import { FLOW_ICONS } from "@/components/groups/exceptions-view";
import type { LinkView } from "@/components/guns/link-view";
import { recipeBadgeView } from "@/components/guns/recipe-badge-view";
import { dotted, runTitle } from "@/components/runs/run-title-view";
import type { Wording } from "@/components/wording";
import { type Figure, joinFigure } from "@/components/wording/number-format";
import type { IconId, InkTone, Tone } from "@/design-system";
import { type GunResult, isApplied, isWaiting } from "@/domain/batch/batch";
import type { Standing } from "@/domain/batch/group-runs";
import { type FlowFlag, isTriggered } from "@/domain/batch/peer-flow";
import type { PresetBook } from "@/domain/catalogue/presets";
import type { GunState } from "@/domain/guns/gun";
import { holdsAllOf } from "@/domain/guns/setpoint-rules";

export type TileMark = { label: string; icon: IconId; tone: InkTone };

export type TileFacts = {
  id: string;
  name: string;
  state: GunState;
  link: LinkView;
  book: PresetBook;
  standing: Standing;
  flag: FlowFlag | undefined;
  /** Its part in the batch whose results are still up. */
  result: GunResult | undefined;
  /** The flow that fills a tile, the same for the whole board. */
  fullScaleGs: number;
};

export type TileView = {
  /** Most urgent first, since a small tile has room for few. */
  marks: TileMark[];
  recording: boolean;
  outline: Tone | undefined;
  spoken: string;
  body:
    | { kind: "live"; ratio: number; flow: Figure; aside: string; readings: string; set: string }
    | { kind: "stale"; headline: string; tone: InkTone; caution: string | null; last: string };
};

function standingMark(standing: Standing, wording: Wording): TileMark | null {
  const { t } = wording;
  switch (standing.kind) {
    case "interrupted":
      return { label: t("runs.state.interrupted"), icon: "pause-circle", tone: "loss" };
    case "notRecorded":
      return { label: t("runs.state.notRecorded"), icon: "warning", tone: "loss" };
    case "leftOut":
      return { label: t("groups.tile.leftOut"), icon: "remove-circle-outline", tone: "muted" };
    case "elsewhere": {
      const { run } = standing;
      // A gun's own session is titled with the gun's name, which the tile has already.
      const label =
        run.job || run.group
          ? t("groups.tile.elsewhere", { run: runTitle(run, wording) })
          : t("groups.tile.ownSession");
      return { label, icon: "call-made", tone: "air" };
    }
    default:
      return null;
  }
}

function commandMark({ state, result }: TileFacts, { t }: Wording): TileMark | null {
  if (state.unconfirmed) {
    return { label: t("groups.tile.sending"), icon: "hourglass-top", tone: "muted" };
  }
  if (!result || isApplied(result) || isWaiting(result) || result.overtaken) return null;
  const landed = !result.omission && state.setpoints && holdsAllOf(state.setpoints, result.change);
  return landed ? null : { label: t("devices.outcome.notApplied"), icon: "error", tone: "loss" };
}

function bodyOf({ state, link, fullScaleGs }: TileFacts, wording: Wording): TileView["body"] {
  const { t, format } = wording;
  const { reading, setpoints } = state;
  const readings =
    reading &&
    dotted(format.amount("voltage", reading.kV, 0), format.amount("microamps", reading.mA));
  if (link.stale || !reading || !readings) {
    return {
      kind: "stale",
      headline: link.silence ?? link.mark.label,
      tone: link.caution ? "loss" : "muted",
      caution: link.caution,
      last: readings ? t("groups.tile.last", { values: readings }) : "",
    };
  }
  const values = setpoints && valuesText({ kV: setpoints.kV, mA: setpoints.mA }, wording);
  const flowSet = setpoints ? format.amount("percent", setpoints.powderFlowPct) : "";
  return {
    kind: "live",
    ratio: reading.powderGs / fullScaleGs,
    flow: format.figure("powderFlow", reading.powderGs),
    aside: isTriggered(reading) ? flowSet : t("groups.tile.idle"),
    readings,
    set: values ? t("groups.tile.set", { values }) : "",
  };
}

export function tileView(facts: TileFacts, wording: Wording): TileView {
  const { t } = wording;
  const { id, name, state, link, book, standing, flag } = facts;
  const body = bodyOf(facts, wording);
  const flowMark: TileMark | null =
    flag && body.kind === "live"
      ? { label: t(`groups.tile.${flag}`), icon: FLOW_ICONS[flag], tone: "powder" }
      : null;
  const alerts = [commandMark(facts, wording), flowMark, standingMark(standing, wording)];
  const linkMark = link.silence ? link.mark : null;
  const plain = link.stale ? linkMark : recipeBadgeView(book, id, state.setpoints, wording)?.mark;
  const marks = [...alerts, plain].flatMap((mark) => mark ?? []);
  const faulty = Boolean(link.caution) || marks.some((mark) => mark.tone === "loss");
  // A session without data is still open, but nothing is being recorded.
  const recording = standing.kind === "recording" && !link.stale;
  const said =
    body.kind === "live"
      ? [joinFigure(body.flow), body.readings, body.set, body.aside]
      : [body.headline, body.caution, body.last];
  return {
    marks,
    recording,
    outline: faulty ? "loss" : flowMark ? "powder" : undefined,
    spoken: [name, recording && t("runs.state.recording"), ...marks.map((m) => m.label), ...said]
      .filter(Boolean)
      .join(", "),
    body,
  };
}
