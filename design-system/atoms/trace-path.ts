type TraceBox = { width: number; height: number; min: number; max: number };

/** An SVG path through evenly spaced values. A null lifts the pen, and a lone value is a dot. */
export function tracePath(
  values: readonly (number | null)[],
  { width, height, min, max }: TraceBox,
): string {
  const stride = width / Math.max(values.length - 1, 1);
  const span = max - min || 1;
  let path = "";
  let penDown = false;
  values.forEach((value, index) => {
    if (value !== null) {
      const share = Math.min(1, Math.max(0, (value - min) / span));
      const point = `${(index * stride).toFixed(1)} ${(height * (1 - share)).toFixed(1)}`;
      path += penDown ? `L${point}` : `M${point}h0`;
    }
    penDown = value !== null;
  });
  return path;
}
