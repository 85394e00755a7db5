import type { NamedRef } from "@/domain/catalogue/entries";
import type { SqlValue } from "@/infrastructure/sqlite/connection/driver";
import type { SqlRow } from "@/infrastructure/sqlite/connection/upsert";

/** How a value is kept in a row. `name` is its field's, and so its column's unless it has several. */
export type Column<Value> = {
  put: (row: SqlRow, value: Value, name: string) => void;
  get: (row: SqlRow, name: string) => Value;
  /** What is added to `name` to make the names of its columns. */
  endings?: readonly string[];
};

const oneColumn = <Value>(
  write: (value: Value) => SqlValue,
  read: (cell: SqlValue) => Value,
): Column<Value> => ({
  put(row, value, name) {
    row[name] = write(value);
  },
  get: (row, name) => read(row[name] ?? null),
});

export const plain = <Value extends SqlValue>(): Column<Value> =>
  oneColumn(
    (value: Value) => value,
    (cell) => cell as Value,
  );

/** For a field that may be left out. */
export const optional = <Value extends SqlValue>(): Column<Value | undefined> =>
  oneColumn<Value | undefined>(
    (value) => value ?? null,
    (cell) => (cell ?? undefined) as Value | undefined,
  );

export const flag = oneColumn<boolean>(Number, Boolean);

export const json = <Value>(): Column<Value> =>
  oneColumn<Value>(JSON.stringify, (cell) => JSON.parse(String(cell)));

/** A column for each field, so one that is left out fails the type check. */
export type Columns<Value> = { [Field in keyof Value]-?: Column<Value[Field]> };

/** Keeps an object in the columns of its fields. `names` renames some. */
export function fields<Value>(
  columns: NoInfer<Columns<Value>>,
  names: Record<string, string> = {},
): { put(row: SqlRow, value: Value): SqlRow; get(row: SqlRow): Value } {
  const all = Object.keys(columns) as (keyof Value & string)[];
  return {
    put(row, value) {
      for (const field of all) columns[field].put(row, value[field], names[field] ?? field);
      return row;
    },
    get(row) {
      const value = {} as Value;
      for (const field of all) value[field] = columns[field].get(row, names[field] ?? field);
      return value;
    },
  };
}

/** The field `powder` is kept in `powderId` and `powderName`. A word such as "mixed" has no id. */
export const ref = <Value extends NamedRef | string | null>(): Column<Value> => ({
  endings: ["Id", "Name"],
  put(row, value: NamedRef | string | null, name) {
    row[`${name}Id`] = typeof value === "string" ? null : (value?.id ?? null);
    row[`${name}Name`] = typeof value === "string" ? value : (value?.name ?? null);
  },
  get(row, field) {
    const [id, name] = [row[`${field}Id`], row[`${field}Name`]];
    return (id === null ? name : { id, name }) as Value;
  },
});
