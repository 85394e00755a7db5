import { useEffect, useState } from "react";

const SECOND_TAP_MS = 600;

/**
 * Stop appears where Start was, and a glove often taps twice. True for a moment after the call,
 * and at first on a screen that a tap opened.
 */
export function useSecondTap(openedByTap = false): [justTapped: boolean, noteTap: () => void] {
  const [justTapped, setJustTapped] = useState(openedByTap);
  useEffect(() => {
    if (!justTapped) return;
    const timer = setTimeout(() => setJustTapped(false), SECOND_TAP_MS);
    return () => clearTimeout(timer);
  }, [justTapped]);
  return [justTapped, () => setJustTapped(true)];
}
