import { unparse } from "papaparse";
import { type Cell, COLUMNS, type Columns, SAMPLE_COLUMNS } from "@/domain/export/columns";
import type { CsvDialect, ExportContent } from "@/domain/export/export-request";
import type { ExportRow } from "@/domain/export/export-rows";
import type { Timestamps } from "@/domain/export/timestamps";
import { measuresOf, type Sample } from "@/domain/samples/sample";
import { denoised, SIGNIFICANT_DIGITS } from "@/domain/units/rounding";

/** One row's text: `opening`, then its pages of samples if the file has them, then `closing`. */
type RowText = { opening: string; page(samples: Sample[]): string; closing(): string };

/** Turns rows into the text of one file. */
export type FileLayout = { row(row: ExportRow): RowText; closing: string };

const BOM = "\uFEFF";
const NEWLINE = "\r\n";
/** papaparse's own pattern misses a formula that has a second line, or spaces before it. */
const FORMULA = /^(?:[\t\r\n]|\s*[=+\-@＝＋－＠])/;
/** Text that needs nothing but its quotes. */
const HARMLESS = /^\w[^"]*$/;

const COLUMNS_OF = { summaries: COLUMNS.session, samples: COLUMNS.session, runs: COLUMNS.run };

function tidy(cell: Cell): Cell {
  if (typeof cell === "number") return denoised(cell);
  return cell === "" ? null : cell;
}

/** As `tidy` would round it, and without an exponent. */
function plainDigits(value: number): string {
  if (Number.isInteger(value)) return String(value);
  const digits = value.toPrecision(SIGNIFICANT_DIGITS);
  const text = digits.includes("e-") ? Number(digits).toFixed(20) : digits;
  let end = text.length;
  while (text[end - 1] === "0" && text.includes(".")) end -= 1;
  return text.slice(0, text[end - 1] === "." ? end - 1 : end);
}

/** A gun repeats few values, and spelling each of millions anew fills the heap with their texts. */
function spelledOnce(spell: (value: number) => string): (value: number) => string {
  const texts = new Map<number, string>();
  return (value) => {
    let text = texts.get(value);
    if (text === undefined) {
      text = spell(value);
      texts.set(value, text);
    }
    return text;
  };
}

const startOf = ({ run, session }: ExportRow): number => (session ?? run).startedAt;

const whole = (text: string): RowText => ({ opening: text, page: () => "", closing: () => "" });

export function csvLayout(
  content: ExportContent,
  dialect: CsvDialect,
  times: Timestamps,
): FileLayout {
  const [delimiter, decimalMark] = dialect === "comma" ? [",", "."] : [";", ","];
  const marked = (digits: string): string =>
    decimalMark === "." ? digits : digits.replace(".", decimalMark);
  const shown = spelledOnce((reading) => marked(String(reading)));

  // Only text goes through papaparse, which would take "-1,5" for a formula.
  function cellText(cell: Cell): string {
    if (typeof cell === "number") return marked(plainDigits(cell));
    if (typeof cell !== "string") return cell === null ? "" : String(Number(cell));
    if (cell === "") return "";
    if (HARMLESS.test(cell)) return `"${cell}"`;
    return unparse([[cell]], { quotes: true, escapeFormulae: FORMULA });
  }

  const columns: Columns = content === "samples" ? COLUMNS.identity : COLUMNS_OF[content];
  const names = [
    ...columns.map(([name]) => name),
    ...(content === "samples" ? SAMPLE_COLUMNS : []),
  ];
  let header = BOM + names.join(delimiter) + NEWLINE;
  // Most cells repeat the one above them, whose text is kept.
  const above = columns.map(([, read]) => ({ read, cell: null as Cell, text: "" }));

  function line(row: ExportRow): string {
    const texts = above.map((column) => {
      const cell = column.read(row);
      if (cell !== column.cell) column.text = cellText(cell);
      column.cell = cell;
      return column.text;
    });
    return texts.join(delimiter);
  }

  function sampleRows(opening: string, lead: string, startedAt: number): RowText {
    const d = delimiter;
    let empty = true;
    return {
      opening,
      page(samples) {
        let text = "";
        for (const sample of samples) {
          const at = startedAt + sample.offsetMs;
          const { kV, mA, powderGs, airM3h, powerW } = measuresOf(sample);
          text += `${lead}${d}${times.local(at)}${d}${times.utc(at)}${d}${sample.offsetMs}${d}`;
          text += `${shown(kV)}${d}${shown(mA)}${d}${shown(powderGs)}${d}`;
          text += `${shown(airM3h)}${d}${shown(powerW)}${NEWLINE}`;
          empty = false;
        }
        return text;
      },
      closing: () => (empty ? lead + delimiter.repeat(SAMPLE_COLUMNS.length) + NEWLINE : ""),
    };
  }

  return {
    row(row) {
      const opening = header;
      header = "";
      return content === "samples"
        ? sampleRows(opening, line(row), startOf(row))
        : whole(opening + line(row) + NEWLINE);
    },
    closing: "",
  };
}

/** `about` holds the keys that stand before the list of sessions or runs. */
export function jsonLayout(content: ExportContent, about: object, times: Timestamps): FileLayout {
  const unclosed = (object: object): string => JSON.stringify(object).slice(0, -1);
  const shown = spelledOnce(String);
  let beforeRow = `${unclosed(about)},"${content === "runs" ? "runs" : "sessions"}":[\n`;

  function sampleObjects(lead: string, startedAt: number): RowText {
    let beforeSample = "\n";
    return {
      opening: `${lead},"samples":[`,
      page(samples) {
        let text = "";
        for (const sample of samples) {
          const at = startedAt + sample.offsetMs;
          const { kV, mA, powderGs, airM3h, powerW } = measuresOf(sample);
          text += `${beforeSample}{"time_local":"${times.local(at)}","time_utc":"${times.utc(at)}",`;
          text += `"offset_ms":${sample.offsetMs},"voltage_kV":${shown(kV)},"current_mA":${shown(mA)},`;
          text += `"powder_g_per_s":${shown(powderGs)},"air_m3_per_h":${shown(airM3h)},"power_W":${shown(powerW)}}`;
          beforeSample = ",\n";
        }
        return text;
      },
      closing: () => "]}",
    };
  }

  return {
    row(row) {
      const summary: Record<string, Cell> = {};
      for (const [name, read] of COLUMNS_OF[content]) summary[name] = tidy(read(row));
      const lead = beforeRow + unclosed(summary);
      beforeRow = ",\n";
      return content === "samples" ? sampleObjects(lead, startOf(row)) : whole(`${lead}}`);
    },
    closing: "\n]}\n",
  };
}
