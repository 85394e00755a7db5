import { useEffect, useState } from "react";

const SECOND_TAP_MS = 600;

/** Stop appears where Start was, and a glove often taps twice. True for a moment after the call. */
export function useSecondTap(): [justTapped: boolean, noteTap: () => void] {
  const [justTapped, setJustTapped] = useState(false);
  useEffect(() => {
    if (!justTapped) return;
    const timer = setTimeout(() => setJustTapped(false), SECOND_TAP_MS);
    return () => clearTimeout(timer);
  }, [justTapped]);
  return [justTapped, () => setJustTapped(true)];
}
