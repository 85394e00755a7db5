import { createContext, type ReactNode, useContext } from "react";
import { withNoBreakSpaces } from "@/components/wording/unbroken";
import { createWording, type Wording, type WordingOptions } from "@/components/wording/wording";

const WordingContext = createContext<Wording | null>(null);

type Props = WordingOptions & {
  /** A new one gives a new wording, so that every time on screen is written again. */
  zoneOffset?: number;
  children: ReactNode;
};

export function WordingProvider(props: Props): ReactNode {
  const { locale, unitSystem, currentUnit, zoneOffset, children } = props;
  const options = { locale, unitSystem, currentUnit, zoneOffset };
  const wording = createWording(options, withNoBreakSpaces);
  return <WordingContext value={wording}>{children}</WordingContext>;
}

export function useWording(): Wording {
  const wording = useContext(WordingContext);
  if (!wording) throw new Error("useWording needs a WordingProvider above it");
  return wording;
}
