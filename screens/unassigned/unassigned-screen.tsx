import type { UseQueryResult } from "@tanstack/react-query";
import { type ReactElement, type ReactNode, useState } from "react";
import { FlatList, StyleSheet } from "react-native";
import { namesOf, stretchView } from "@/components/unassigned/stretch-view";
import { useWording } from "@/components/wording";
import { useStoredQuery } from "@/composition/react";
import { sumOf } from "@/core/numbers";
import type { Span } from "@/core/span";
import {
  ActionButton,
  AppText,
  Banner,
  EmptyState,
  ListRow,
  LoadingState,
  Page,
  SPACE,
} from "@/design-system";
import { periodAt } from "@/domain/analysis/periods";
import type { Stretch } from "@/domain/held/unassigned";
import { useGunNames } from "@/screens/groups/use-members";
import { UndoNotice } from "@/screens/mending/undo-notice";
import { type ScreenProps, useAppNavigation } from "@/screens/routes";
import { DiscardSheet } from "@/screens/unassigned/discard-sheet";
import { StretchSheet } from "@/screens/unassigned/stretch-sheet";
import { UnassignedLine } from "@/screens/unassigned/unassigned-line";

type ListProps<Item> = {
  query: UseQueryResult<Item[]>;
  draw(item: Item): ReactElement;
};

function PowderList<Item extends { powderKg: number }>({
  query,
  draw,
}: ListProps<Item>): ReactNode {
  const { t, format } = useWording();
  const { data, error } = query;
  if (error) {
    const retry = { label: t("common.tryAgain"), onPress: () => query.refetch() };
    const title = t("unassigned.unreadable");
    return <EmptyState icon="error" title={title} message={error.message} actions={[retry]} />;
  }
  if (!data) return <LoadingState label={t("unassigned.loading")} />;
  if (data.length === 0) {
    const words = { title: t("unassigned.none.title"), message: t("unassigned.none.body") };
    return <EmptyState icon="check" {...words} />;
  }
  const powder = format.amount(
    "mass",
    sumOf(data, (item) => item.powderKg),
  );
  return (
    <FlatList
      data={data}
      contentContainerStyle={styles.list}
      ListHeaderComponent={<AppText tone="muted">{t("unassigned.about", { powder })}</AppText>}
      renderItem={({ item }) => draw(item)}
    />
  );
}

function Days({ span }: { span: Span }): ReactNode {
  const { format } = useWording();
  const query = useStoredQuery(["unassigned", "days", span], ({ unassigned }) =>
    unassigned.days(span),
  );
  return (
    <PowderList
      query={query}
      draw={({ day, powderKg }) => (
        <UnassignedLine
          span={day}
          powderKg={powderKg}
          detail={format.instant("weekdayDate", day.fromMs)}
        />
      )}
    />
  );
}

function Stretches({ day, serials }: { day: Span; serials?: readonly string[] }): ReactNode {
  const wording = useWording();
  const nameOf = useGunNames();
  const [chosen, choose] = useState<Stretch | null>(null);
  const [discarding, setDiscarding] = useState<Stretch[] | null>(null);
  const query = useStoredQuery(
    ["unassigned", "stretches", day, serials],
    ({ unassigned }) => unassigned.stretches(day, serials),
    { followSamples: true },
  );
  const stretches = query.data ?? [];
  const place = `unassigned ${day.fromMs}`;
  return (
    <>
      <PowderList
        query={query}
        draw={(stretch) => {
          const { time, detail, powder } = stretchView(stretch, nameOf, wording);
          return (
            <ListRow title={time} detail={detail} value={powder} onPress={() => choose(stretch)} />
          );
        }}
      />
      <UndoNotice place={place} />
      {stretches.length > 1 && (
        <ActionButton
          compact
          variant="danger"
          label={wording.t("unassigned.discard.all")}
          onPress={() => setDiscarding(stretches)}
        />
      )}
      {chosen && <StretchSheet stretch={chosen} place={place} onClose={() => choose(null)} />}
      {discarding && (
        <DiscardSheet stretches={discarding} place={place} onClose={() => setDiscarding(null)} />
      )}
    </>
  );
}

/** A day's stretches of unassigned spraying, or the days of a longer period that have any. */
export function UnassignedScreen({ route }: ScreenProps<"Unassigned">): ReactNode {
  const { serials: filtered, ...span } = route.params;
  const [serials, setSerials] = useState(filtered);
  const navigation = useAppNavigation();
  const wording = useWording();
  const { t, format } = wording;
  const nameOf = useGunNames();
  const oneDay = periodAt("day", span.fromMs).toMs >= span.toMs;
  return (
    <Page
      narrow
      scroll={false}
      title={t("unassigned.title")}
      subtitle={oneDay ? format.instant("weekdayDate", span.fromMs) : undefined}
      back={{ label: t("common.back"), onPress: navigation.goBack }}
    >
      {serials && (
        <Banner
          icon="filter-list"
          title={t("unassigned.only", { guns: namesOf(serials, nameOf, wording) })}
          actions={[
            {
              label: t("unassigned.allGuns"),
              onPress: () => setSerials(undefined),
            },
          ]}
        />
      )}
      {oneDay ? <Stretches day={span} serials={serials} /> : <Days span={span} />}
    </Page>
  );
}

const styles = StyleSheet.create({ list: { gap: SPACE.s } });
