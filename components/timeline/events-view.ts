import { flaggedMark } from "@/components/flow/flag-view";
import { setpointsText } from "@/components/guns/setpoints-text";
import type { SessionStory, Setting } from "@/components/timeline/story";
import type { Stretch } from "@/components/timeline/viewport";
import type { Wording } from "@/components/wording";
import { dotted } from "@/components/wording/dotted";
import type { IconId, InkTone } from "@/design-system";
import { SETPOINT_FIELDS } from "@/domain/guns/gun";
import { SETPOINT_KINDS } from "@/domain/units/quantities";

const LISTED_MAX = 30;

type EventRow = {
  key: string;
  at: number;
  title: string;
  detail?: string;
  time: string;
  icon: IconId;
  tone: InkTone;
};

type Words = Pick<EventRow, "title" | "detail" | "icon" | "tone">;

function settingWords(now: Setting, before: Setting | undefined, wording: Wording): Words {
  const { t, format } = wording;
  const recipe = now.recipe?.name;
  if (!before) {
    return {
      title: recipe ? t("timeline.event.startOn", { recipe }) : t("timeline.event.start"),
      detail: setpointsText(now.setpoints, wording),
      icon: "play-arrow",
      tone: "muted",
    };
  }
  const changes = SETPOINT_FIELDS.filter(
    (field) => now.setpoints[field] !== before.setpoints[field],
  ).map((field) =>
    t("timeline.event.fromTo", {
      from: format.figure(SETPOINT_KINDS[field], before.setpoints[field]).value,
      to: format.amount(SETPOINT_KINDS[field], now.setpoints[field]),
    }),
  );
  return {
    title: recipe ? t("timeline.event.changeTo", { recipe }) : t("timeline.event.change"),
    detail: dotted(...changes),
    icon: "flag",
    tone: "ink",
  };
}

/** The events of the shown part, in order. Only those that are listed are put into words. */
export function eventsView(
  { gun, settings, gaps, resumes, flagged }: SessionStory,
  shown: Stretch,
  wording: Wording,
  most = LISTED_MAX,
): { rows: EventRow[]; unlisted: number } {
  const { t, format } = wording;
  const events: (Stretch & { words(): Words })[] = [
    ...settings.map((setting, index) => ({
      from: setting.at,
      to: setting.at,
      words: () => settingWords(setting, settings[index - 1], wording),
    })),
    ...gaps.map((gap) => ({
      ...gap,
      words: (): Words => ({
        title: t("timeline.event.gap", { time: format.duration(gap.to - gap.from) }),
        icon: "link-off",
        tone: "loss",
      }),
    })),
    ...flagged.map((span) => ({
      from: span.fromMs,
      to: span.toMs,
      words(): Words {
        const { label: title, ...mark } = flaggedMark(span.flag, gun, [span], wording);
        return { ...mark, title };
      },
    })),
    ...resumes.map((at) => ({
      from: at,
      to: at,
      words: (): Words => ({
        title: t("timeline.event.resume"),
        icon: "play-circle",
        tone: "efficiency",
      }),
    })),
  ];
  const inView = events
    .filter(({ from, to }) => to >= shown.from && from <= shown.to)
    .sort((a, b) => a.from - b.from);
  const rows = inView.slice(0, most).map(({ from, words }) => {
    const worded = words();
    const time = format.instant("timeWithSeconds", from);
    return { ...worded, key: `${worded.icon} ${from}`, at: from, time };
  });
  return { rows, unlisted: inView.length - rows.length };
}

/** "1 change · 2 gaps"; empty for an uneventful session. */
export function eventCounts({ settings, gaps }: SessionStory, { t }: Wording): string {
  return dotted(
    settings.length > 1 && t("timeline.changes", { count: settings.length - 1 }),
    gaps.length > 0 && t("timeline.gaps", { count: gaps.length }),
  );
}
