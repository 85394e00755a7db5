import type { UseQueryResult } from "@tanstack/react-query";
import { useStoredQuery } from "@/composition/react";
import { type GunReport, readGunReport } from "@/domain/analysis/gun-report";
import type { Period } from "@/domain/analysis/periods";

export const useGunReport = (period: Period): UseQueryResult<GunReport> =>
  useStoredQuery(["analysis", "guns", period], ({ analysis }) => readGunReport(analysis, period), {
    keepPrevious: true,
  });
