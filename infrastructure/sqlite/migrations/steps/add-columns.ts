/** `names` are separated by white space. */
export const addColumns = (table: string, names: string, type: string): string =>
  names.replace(/\w+/g, (name) => `ALTER TABLE ${table} ADD ${name} ${type};`);
