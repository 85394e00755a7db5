import { type QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { type Context, createContext, type ReactNode, useContext } from "react";
import type { Services } from "@/composition/services";
import type { Workspace } from "@/composition/workspace";
import { useSignal } from "@/core/react/use-signal";
import type { DeviceFeatures } from "@/domain/ports/device-features";

/** All that lives outside React and outlives every screen. */
export type RunningApp = { services: Services; features: DeviceFeatures; cache: QueryClient };

const AppContext = createContext<RunningApp | null>(null);
const WorkspaceContext = createContext<Workspace | null>(null);

type Props = { app: RunningApp; children: ReactNode };

export function ServicesProvider({ app, children }: Props): ReactNode {
  const workspace = useSignal(app.services.workspace);
  return (
    <AppContext value={app}>
      <WorkspaceContext value={workspace}>
        <QueryClientProvider client={app.cache}>{children}</QueryClientProvider>
      </WorkspaceContext>
    </AppContext>
  );
}

function useProvided<Value>(context: Context<Value | null>): Value {
  const value = useContext(context);
  if (value === null) throw new Error("This hook needs a ServicesProvider above it.");
  return value;
}

export const useServices = (): Services => useProvided(AppContext).services;

export const useDeviceFeatures = (): DeviceFeatures => useProvided(AppContext).features;

/** The real or the demo records. Every screen is mounted afresh when it changes. */
export const useWorkspace = (): Workspace => useProvided(WorkspaceContext);
