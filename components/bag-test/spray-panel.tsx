import type { ReactNode } from "react";
import { useWording } from "@/components/wording";
import { dotted } from "@/components/wording/dotted";
import {
  ActionButton,
  AppText,
  CheckRow,
  ListRow,
  Panel,
  Row,
  Stat,
  StatusMark,
} from "@/design-system";
import type { Spraying } from "@/domain/bag-test/spraying";

const SURE_FROM_MS = 30_000;

/** Of a spraying in which the trigger was pulled more than once. */
export type Pulls = {
  count: number;
  longestMs: number;
  onlyLongest: boolean;
  setOnlyLongest(only: boolean): void;
};

type Props = {
  live: boolean;
  chosen: Spraying | undefined;
  pulls: Pulls | null;
  others: readonly Spraying[];
  onChoose(spraying: Spraying): void;
  onAgain(): void;
};

export function SprayPanel({ live, chosen, pulls, others, onChoose, onAgain }: Props): ReactNode {
  const { t, format } = useWording();
  const state = chosen ? "spraying" : "waiting";
  return (
    <Panel label={t("bagTest.spray.title")} icon="air" tone="powder">
      {!chosen?.released && (
        <>
          <AppText>{t("bagTest.spray.guide")}</AppText>
          <StatusMark
            wrap
            icon={live ? "sensors" : "link-off"}
            tone={live ? "powder" : "loss"}
            label={t(`bagTest.spray.${live ? state : "noData"}`)}
          />
        </>
      )}
      {chosen && (
        <>
          <Row wrap>
            <Stat label={t("bagTest.spray.time")} value={format.stopwatch(chosen.sprayingMs)} />
            <Stat
              label={t("bagTest.spray.reported")}
              {...format.figure("bagMass", chosen.reportedKg)}
            />
          </Row>
          {pulls && (
            <>
              <AppText tone="powder">{t("bagTest.spray.pulls", { times: pulls.count })}</AppText>
              <CheckRow
                label={t("bagTest.spray.onlyLongest", { time: format.stopwatch(pulls.longestMs) })}
                checked={pulls.onlyLongest}
                onChange={pulls.setOnlyLongest}
              />
            </>
          )}
          {chosen.released && chosen.sprayingMs < SURE_FROM_MS && (
            <AppText tone="muted">
              {t("bagTest.spray.short", { least: format.duration(SURE_FROM_MS) })}
            </AppText>
          )}
          <ActionButton
            compact
            variant="outline"
            label={t("bagTest.spray.again")}
            onPress={onAgain}
          />
        </>
      )}
      {others.map((other) => (
        <ListRow
          key={other.fromAt}
          title={t("bagTest.spray.other", { time: format.instant("time", other.startedAt) })}
          detail={dotted(
            format.duration(other.sprayingMs),
            format.amount("bagMass", other.reportedKg),
          )}
          onPress={() => onChoose(other)}
        />
      ))}
    </Panel>
  );
}
