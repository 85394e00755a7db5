import { useState } from "react";
import type { LayoutChangeEvent } from "react-native";

export type Size = { width: number; height: number };

/** A view's size, which is zero until it is laid out, and the `onLayout` that measures it. */
export function useSize(): [Size, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  function measure({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    // A browser measures a hidden screen as nothing, which would draw it again on each return.
    const hidden = width === 0 && height === 0;
    if (!hidden && (width !== size.width || height !== size.height)) setSize({ width, height });
  }
  return [size, measure];
}
