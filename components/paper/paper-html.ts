/** A cell's first line is its value, and the others are set smaller. */
type Cell = readonly string[];

export type PaperTable = {
  head: readonly string[];
  /** `notes` run the table's width, under their row. */
  rows: readonly { cells: readonly Cell[]; notes?: readonly string[] }[];
};

export type PaperSection = {
  heading?: string;
  /** A blank one is left out. */
  facts?: readonly (readonly [label: string, value: string | null])[];
  cautions?: readonly string[];
  table?: PaperTable;
  notes?: readonly string[];
};

/** A document to print, as plain text. */
export type Paper = {
  kind: string;
  title: string;
  /** Across the head of every section, as for a demo. */
  stamp: string | null;
  sections: readonly PaperSection[];
};

const STYLE = `
  @page { size: A4; margin: 36pt; @bottom-right { content: counter(page) " / " counter(pages); font: 7.5pt Helvetica, Arial, sans-serif } }
  body { margin: 0; font: 9pt/1.35 Helvetica, Arial, sans-serif; color: #121416; overflow-wrap: anywhere }
  h1 { margin: 0 0 8pt; font-size: 20pt; line-height: 1.15 }
  h2 { margin: 16pt 0 6pt; padding-top: 6pt; border-top: 1.5pt solid; font-size: 12pt }
  h2, dl, .caution { page-break-after: avoid }
  p { margin: 3pt 0 }
  dl { display: flex; flex-wrap: wrap; margin: 0 0 4pt; page-break-inside: avoid }
  dl div { box-sizing: border-box; width: 25%; padding: 0 10pt 6pt 0 }
  dd { margin: 0; font-weight: bold }
  table { width: 100%; font-size: 8.5pt; margin: 4pt 0; border-collapse: collapse }
  tbody { border-top: 0.5pt solid #DAD7CF; page-break-inside: avoid }
  th, td { padding: 3pt 8pt 3pt 0; text-align: left; vertical-align: top; overflow-wrap: break-word }
  td:first-child, small { overflow-wrap: anywhere }
  td[colspan] { padding: 0 0 3pt 12pt }
  th, dt, small, .note, .kind { color: #565D64; font-size: 7.5pt; font-weight: normal }
  small, span { display: block }
  .kind { letter-spacing: 0.15em; text-transform: uppercase }
  .caution { padding-left: 6pt; border-left: 3pt solid #8A5A00; font-weight: bold }`;

const escaped = (text: string): string =>
  text.replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`);

const each = <Item>(items: readonly Item[] | undefined, html: (item: Item) => string): string =>
  items?.map(html).join("") ?? "";

/** The one way in which text enters the page, so a user's text is never markup. */
const text =
  (tag: string, style?: string) =>
  (content: string): string =>
    `<${tag}${style ? ` class="${style}"` : ""}><bdi>${escaped(content)}</bdi></${tag}>`;

function tableHtml({ head, rows }: PaperTable): string {
  const cell = ([value = "", ...more]: Cell): string =>
    `<td>${text("span")(value)}${each(more, text("small"))}</td>`;
  const body = each(rows, ({ cells, notes = [] }) => {
    const under = `<tr><td colspan="${head.length}">${each(notes, text("span"))}</td></tr>`;
    return `<tbody><tr>${each(cells, cell)}</tr>${notes.length > 0 ? under : ""}</tbody>`;
  });
  return `<table><thead><tr>${each(head, text("th"))}</tr></thead>${body}</table>`;
}

function sectionHtml(section: PaperSection, stamp: string | null): string {
  const facts = each(section.facts, ([label, value]) =>
    value ? `<div>${text("dt")(label)}${text("dd")(value)}</div>` : "",
  );
  return [
    section.heading && text("h2")(section.heading),
    stamp && text("p", "caution")(stamp),
    facts && `<dl>${facts}</dl>`,
    each(section.cautions, text("p", "caution")),
    section.table && tableHtml(section.table),
    each(section.notes, text("p", "note")),
  ].join("");
}

export function paperHtml({ kind, title, stamp, sections }: Paper): string {
  return `<!doctype html><html lang="en"><head><meta charset="utf-8">
    <title>${escaped(`${kind}: ${title}`)}</title><style>${STYLE}</style></head><body>
    ${text("p", "kind")(kind)}${text("h1")(title)}
    ${each(sections, (section) => sectionHtml(section, stamp))}</body></html>`;
}
