/** A last word this short is a gun's number or letter. */
const MARK_MAX_LENGTH = 3;

type Letters = readonly string[];

/** The places around `at` that hold the same kind of letter as it does. */
function spread(letters: Letters, at: number, kind: RegExp): number[] {
  const isKind = (place: number): boolean => kind.test(letters[place] ?? "");
  const places = [at];
  for (const step of isKind(at) ? [-1, 1] : []) {
    for (let place = at + step; isKind(place); place += step) places.push(place);
  }
  return places;
}

/** Where a name first parts from each of the others. */
function forks(letters: Letters, others: readonly Letters[]): number[] {
  const places = others.map((other) => letters.findIndex((letter, at) => letter !== other[at]));
  return places.filter((at) => at >= 0).map((at) => (letters[at] === " " ? at + 1 : at));
}

function shorten(letters: Letters, all: readonly Letters[], maxLength: number): string {
  const spell = (places: readonly number[]): string => {
    const shown = new Set(places);
    return letters
      .map((letter, at) => (shown.has(at) || letter === " " ? letter : "…"))
      .join("")
      .replace(/ *…[… ]*/g, "…");
  };
  const wordAt = (at: number): number[] => spread(letters, at, /\S/);
  const numberAt = (at: number): number[] => spread(letters, at, /\d/);
  const telling = forks(letters, all);
  const lastWord = wordAt(letters.length - 1);
  let kept = telling.flatMap(numberAt);
  const keep = (places: readonly number[]): boolean => {
    const fits = [...spell([...kept, ...places])].length <= maxLength;
    if (fits) kept = [...kept, ...places];
    return fits;
  };
  if (lastWord.length <= MARK_MAX_LENGTH) keep(lastWord);
  for (const at of telling) keep(wordAt(at));
  letters.every((_, at) => keep(numberAt(at)));
  return spell(kept);
}

/**
 * Shortens names so that they stay distinct: "Gun 10 auto…", "Booth 2…A", "Reciproc…12". Each keeps
 * what tells it from the others, past `maxLength` if need be, and then as much of its start as fits.
 */
export function shortNames(names: readonly string[], maxLength: number): string[] {
  const all = names.map((name) => [...name]);
  const labels = all.map((letters) =>
    letters.length <= maxLength ? letters.join("") : shorten(letters, all, maxLength),
  );
  return names.map((name, index) => {
    const shared = labels.some((label, other) => label === labels[index] && names[other] !== name);
    return shared ? name : (labels[index] ?? name);
  });
}
