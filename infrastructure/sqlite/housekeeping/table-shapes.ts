import type { SqlDriver } from "@/infrastructure/sqlite/connection/driver";
import {
  RETIRED_TABLES,
  TABLES,
  type TableRule,
} from "@/infrastructure/sqlite/housekeeping/tables";

/** A column, and the row of another table that it names. */
type Reference = { column: string; table: string; to: string };

/** A declared table, as one file has it. */
export type TableShape = TableRule & {
  name: string;
  /** With the rowid, where that is no column of its own. */
  columns: string[];
  /** What its rows lie in the order of. */
  key: string[];
  isFlagged: boolean;
  /** A row goes with these. */
  owners: Reference[];
  /** A row outlives these. */
  mentions: Reference[];
};

type Column = { name: string; type: string; pk: number };

async function readShape(sql: SqlDriver, name: string, rule: TableRule): Promise<TableShape[]> {
  const found = await sql.rows<Column>("SELECT * FROM pragma_table_info(?, 'main')", [name]);
  if (found.length === 0) return [];
  const [table] = await sql.rows<{ wr: number }>(
    "SELECT wr FROM pragma_table_list(?) WHERE schema = 'main'",
    [name],
  );
  const references = await sql.rows<Reference & { cascades: number }>(
    `SELECT "from" AS "column", "table", coalesce("to", (
       SELECT name FROM pragma_table_info("table", 'main') WHERE pk = seq + 1
     )) AS "to", on_delete = 'CASCADE' AS cascades FROM pragma_foreign_key_list(?, 'main')`,
    [name],
  );
  const names = found.map((column) => column.name);
  const primary = found.filter(({ pk }) => pk > 0).sort((a, b) => a.pk - b.pk);
  const hidesRowid = !table?.wr && (primary.length !== 1 || primary[0]?.type !== "INTEGER");
  const followed = Object.entries(rule.follows ?? {}).filter(([column]) => names.includes(column));
  return [
    {
      ...rule,
      name,
      columns: hidesRowid ? ["rowid", ...names] : names,
      key: hidesRowid ? ["rowid"] : primary.map((column) => column.name),
      isFlagged: names.includes("isDemo"),
      json: rule.json?.filter((column) => names.includes(column)),
      owners: [
        ...references.filter(({ cascades }) => cascades),
        ...followed.map(([column, owner]) => ({ column, table: owner, to: "id" })),
      ],
      mentions: references.filter(({ cascades }) => !cascades),
    },
  ];
}

/** The declared tables that the file has, each after those that it follows. */
export async function readShapes(sql: SqlDriver): Promise<TableShape[]> {
  const shapes: TableShape[] = [];
  for (const [name, rule] of Object.entries({ ...TABLES, ...RETIRED_TABLES })) {
    shapes.push(...(await readShape(sql, name, rule)));
  }
  return shapes;
}
