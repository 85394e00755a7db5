import type { UseQueryResult } from "@tanstack/react-query";
import { useStoredQuery } from "@/composition/react";
import { type GunReport, readGunReport } from "@/domain/analysis/gun-report";
import type { Period } from "@/domain/analysis/periods";

export const useGunReport = (period: Period, jobId?: string): UseQueryResult<GunReport> =>
  useStoredQuery(
    ["analysis", "guns", period, jobId],
    ({ analysis }) => readGunReport(analysis, period, jobId),
    { keepPrevious: true },
  );
