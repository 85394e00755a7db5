/** Of "#RRGGBB" or "rgb(r, g, b)". */
function channelsOf(colour: string) {
  return colour.startsWith("#")
    ? [1, 3, 5].map((at) => Number.parseInt(colour.slice(at, at + 2), 16))
    : colour.match(/[\d.]+/g).map(Number);
}

function luminance(channels: number[]) {
  const [red, green, blue] = channels.map((byte) => {
    const channel = byte / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** WCAG's ratio, of ink that may let its background through. */
export function contrast(ink: string, background: string, opacity = 1) {
  const [front, back] = [ink, background].map(channelsOf);
  const alpha = opacity * (front[3] ?? 1);
  const seen = back.map((byte, at) => byte + (front[at] - byte) * alpha);
  const [dark, light] = [luminance(seen), luminance(back)].sort((a, b) => a - b);
  return (light + 0.05) / (dark + 0.05);
}
