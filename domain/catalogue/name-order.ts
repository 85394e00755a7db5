const collator = new Intl.Collator(undefined, { numeric: true });

/** A2 comes before A10. */
export const byName = (a: { name: string }, b: { name: string }): number =>
  collator.compare(a.name, b.name);
