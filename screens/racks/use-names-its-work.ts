import { useWorkspace } from "@/composition/react";
import { useSignalPart } from "@/core/react/use-signal";

const hasAny = (list: readonly unknown[]): boolean => list.length > 0;

/** Until a shop has a job or a powder, its booth screens leave out the buttons that serve those. */
export function useNamesItsWork(): boolean {
  const { jobs, powders } = useWorkspace();
  const hasJobs = useSignalPart(jobs, hasAny);
  return useSignalPart(powders, hasAny) || hasJobs;
}
