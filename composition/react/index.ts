export { useDeviceFeatures, useServices, useWorkspace } from "@/composition/react/services-context";
export {
  type StoredPages,
  type StoredRead,
  useReadAhead,
  useStoredPages,
  useStoredQuery,
} from "@/composition/react/use-stored-query";
export { useToday } from "@/composition/react/use-today";
