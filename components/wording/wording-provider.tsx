import { createContext, type ReactNode, useContext, useMemo } from "react";
import { withNoBreakSpaces } from "@/components/wording/unbroken";
import { createWording, type Wording, type WordingOptions } from "@/components/wording/wording";

const WordingContext = createContext<Wording | null>(null);

type Props = WordingOptions & { children: ReactNode };

export function WordingProvider({ locale, unitSystem, currentUnit, children }: Props): ReactNode {
  const wording = useMemo(
    () => createWording({ locale, unitSystem, currentUnit }, withNoBreakSpaces),
    [locale, unitSystem, currentUnit],
  );
  return <WordingContext value={wording}>{children}</WordingContext>;
}

export function useWording(): Wording {
  const wording = useContext(WordingContext);
  if (!wording) throw new Error("useWording needs a WordingProvider above it");
  return wording;
}
