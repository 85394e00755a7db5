import { setpointsText } from "@/components/guns/setpoints-text";
import type { PaperTable } from "@/components/paper/paper-html";
import { placeInJob } from "@/components/runs/run-title-view";
import { eventWords, isGap } from "@/components/timeline/events-view";
import { runEvents } from "@/components/timeline/run-events";
import { sessionStory } from "@/components/timeline/story";
import type { Wording } from "@/components/wording";
import { dotted } from "@/components/wording/dotted";
import {
  type GunEvidence,
  RANGED_MEASURES,
  type RackEvidence,
} from "@/domain/record/process-record";
import type { RunRecord } from "@/domain/runs/run";
import { MEASURE_KINDS } from "@/domain/units/quantities";

function gunRow(run: RunRecord, gun: GunEvidence, wording: Wording): PaperTable["rows"][number] {
  const { t, format } = wording;
  const { session, ranges, samplesGone } = gun;
  const story = sessionStory(run, session, gun.marks);
  const [start] = story.settings;
  const readings = RANGED_MEASURES.map((name) => {
    if (!ranges) return [t("format.blank")];
    const ends = [ranges[name].min, ranges[name].max].map(
      (value) => format.figure(MEASURE_KINDS[name], value).value,
    );
    // Word joiners keep a range on one line.
    return [[...new Set(ends)].join("\u2060–\u2060")];
  });
  const events = runEvents([story])
    .filter(({ first }) => first.kind !== "start")
    .map((event) => {
      const { title, detail } = eventWords(event, 1, wording);
      // How a gap is costed is the shop's affair.
      return dotted(
        format.instant("timeWithSeconds", event.fromMs),
        title,
        !isGap(event) && detail,
      );
    });
  const notes = [
    session.samples === 0 && t(session.didNotSpray ? "record.didNotSpray" : "record.notRecorded"),
    !session.coated && t("record.notOnRack"),
    samplesGone && t("record.samplesGone"),
    ...(session.samples > 0 ? events : []),
  ];
  return {
    cells: [
      [session.gun.name, session.gun.id],
      [
        start ? setpointsText(start.setpoints, wording) : t("format.blank"),
        start?.recipe?.name ?? "",
      ],
      ...readings,
    ],
    notes: notes.filter((note) => note !== false),
  };
}

/** Each gun's setpoints and readings, with what happened to it underneath. */
export function gunTable({ run, guns }: RackEvidence, wording: Wording): PaperTable {
  const { t, format } = wording;
  return {
    head: [
      // The head is repeated on each page that the table runs onto.
      dotted(t("record.gun"), placeInJob(run, wording)),
      t("record.setpoints"),
      ...RANGED_MEASURES.map((name) =>
        t(`record.measures.${name}`, { unit: format.unit(MEASURE_KINDS[name]) }),
      ),
    ],
    rows: guns.map((gun) => gunRow(run, gun, wording)),
  };
}
