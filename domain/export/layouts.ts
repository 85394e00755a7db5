import { unparse } from "papaparse";
import { type Cell, type Cells, SAMPLE_COLUMNS } from "@/domain/export/columns";
import type { CsvDialect, ExportContent } from "@/domain/export/export-request";
import type { Timestamps } from "@/domain/export/timestamps";
import { measuresOf, type Sample } from "@/domain/samples/sample";

type SessionCells = { identity: Cells; summary: Cells; startedAt: number };

/** One session's text: `opening`, then its pages of samples if the file has them, then `closing`. */
type SessionText = { opening: string; page(samples: Sample[]): string; closing(): string };

/** Turns sessions into the text of one file. */
export type FileLayout = { session(cells: SessionCells): SessionText; closing: string };

const BOM = "\uFEFF";
const NEWLINE = "\r\n";
/** papaparse's own pattern misses a formula that has a second line, or spaces before it. */
const FORMULA = /^(?:[\t\r\n]|\s*[=+\-@＝＋－＠])/;

function plainDigits(value: number): string {
  const text = String(value);
  return text.includes("e-") ? value.toFixed(20).replace(/\.?0+$/, "") : text;
}

const whole = (text: string): SessionText => ({ opening: text, page: () => "", closing: () => "" });

export function csvLayout(
  content: ExportContent,
  dialect: CsvDialect,
  times: Timestamps,
): FileLayout {
  const [delimiter, decimalMark] = dialect === "comma" ? [",", "."] : [";", ","];
  const marked = (digits: string): string => digits.replace(".", decimalMark);

  // Only text goes through papaparse, which would take "-1,5" for a formula.
  function cellText(cell: Cell): string {
    if (typeof cell === "number") return marked(plainDigits(cell));
    if (typeof cell !== "string") return cell === null ? "" : String(Number(cell));
    return unparse([[cell]], { quotes: true, escapeFormulae: FORMULA });
  }

  const row = (cells: Cells): string => Object.values(cells).map(cellText).join(delimiter);
  let headed = false;

  function header(names: readonly string[]): string {
    const text = headed ? "" : BOM + names.join(delimiter) + NEWLINE;
    headed = true;
    return text;
  }

  function sampleRows({ identity, startedAt }: SessionCells): SessionText {
    const lead = row(identity);
    const d = delimiter;
    let empty = true;
    return {
      opening: header([...Object.keys(identity), ...SAMPLE_COLUMNS]),
      page(samples) {
        let text = "";
        for (const sample of samples) {
          const at = startedAt + sample.offsetMs;
          const { kV, mA, powderGs, airM3h, powerW } = measuresOf(sample);
          const readings = `${kV}${d}${mA}${d}${powderGs}${d}${airM3h}${d}${powerW}`;
          text += `${lead}${d}${times.local(at)}${d}${times.utc(at)}${d}${sample.offsetMs}${d}`;
          text += (decimalMark === "." ? readings : readings.replace(/\./g, decimalMark)) + NEWLINE;
          empty = false;
        }
        return text;
      },
      closing: () => (empty ? lead + delimiter.repeat(SAMPLE_COLUMNS.length) + NEWLINE : ""),
    };
  }

  return {
    session: (cells) =>
      content === "samples"
        ? sampleRows(cells)
        : whole(header(Object.keys(cells.summary)) + row(cells.summary) + NEWLINE),
    closing: "",
  };
}

/** `about` holds the keys that stand before the list of sessions. */
export function jsonLayout(content: ExportContent, about: object, times: Timestamps): FileLayout {
  const unclosed = (object: object): string => JSON.stringify(object).slice(0, -1);
  let beforeSession = `${unclosed(about)},"sessions":[\n`;

  function sampleObjects(lead: string, startedAt: number): SessionText {
    let beforeSample = "\n";
    return {
      opening: `${lead},"samples":[`,
      page(samples) {
        let text = "";
        for (const sample of samples) {
          const at = startedAt + sample.offsetMs;
          const { kV, mA, powderGs, airM3h, powerW } = measuresOf(sample);
          text += `${beforeSample}{"time_local":"${times.local(at)}","time_utc":"${times.utc(at)}",`;
          text += `"offset_ms":${sample.offsetMs},"voltage_kV":${kV},"current_mA":${mA},`;
          text += `"powder_g_per_s":${powderGs},"air_m3_per_h":${airM3h},"power_W":${powerW}}`;
          beforeSample = ",\n";
        }
        return text;
      },
      closing: () => "]}",
    };
  }

  return {
    session({ summary, startedAt }) {
      const lead = beforeSession + unclosed(summary);
      beforeSession = ",\n";
      return content === "samples" ? sampleObjects(lead, startedAt) : whole(`${lead}}`);
    },
    closing: "\n]}\n",
  };
}
