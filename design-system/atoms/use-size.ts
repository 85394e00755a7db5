import { type RefCallback, useState } from "react";
import type { HostInstance, LayoutChangeEvent } from "react-native";

export type Size = { width: number; height: number };

/** A browser rounds what `onLayout` tells, and not what a view says of itself. */
const alike = (a: Size, b: Size): boolean =>
  Math.abs(a.width - b.width) < 1 && Math.abs(a.height - b.height) < 1;

/**
 * A view's size, which is zero until it is laid out, and the `onLayout` that measures it. With the
 * `ref` too, what depends on the size is in the view's first frame.
 */
export function useSize(): [
  Size,
  onLayout: (event: LayoutChangeEvent) => void,
  ref: RefCallback<HostInstance>,
] {
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  function take({ width, height }: Size): void {
    // A frozen screen measures as nothing, which would draw it again on each return.
    if (width === 0 && height === 0) return;
    setSize((former) => (alike(former, { width, height }) ? former : { width, height }));
  }
  return [
    size,
    ({ nativeEvent }) => take(nativeEvent.layout),
    (view) => {
      if (view) take(view.getBoundingClientRect());
    },
  ];
}
