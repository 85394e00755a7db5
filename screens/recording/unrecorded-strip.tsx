import { type ReactNode, useEffect, useEffectEvent, useState } from "react";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { joinSpells, outsideRuns, unrecordedTitle } from "@/components/recording/unrecorded-view";
import { useWording } from "@/components/wording";
import { useServices, useWorkspace } from "@/composition/react";
import { repeatEvery } from "@/core/clock";
import { useSignal } from "@/core/react/use-signal";
import {
  ActionButton,
  AppText,
  Column,
  Icon,
  Level,
  Pinned,
  SIZE,
  SPACE,
  useWindowClass,
} from "@/design-system";
import type { Spell } from "@/domain/held/held-ledger";
import type { Recorder } from "@/domain/recording/recorder";

type Props = {
  serials: readonly string[];
  /** Offers a Start that is back-dated to this stream time. */
  onStartFrom?(fromAt: number): void;
  /** Offers to add the spraying guns to the run that is open beside them. */
  onAdd?(serials: readonly string[]): void;
  style?: StyleProp<ViewStyle>;
};

type Tally = Spell & { elapsedMs: number };

function readSpells(recorder: Recorder, serials: readonly string[]): Tally | null {
  const spell = joinSpells(serials.flatMap((serial) => recorder.spellOf(serial).get() ?? []));
  return spell && { ...spell, elapsedMs: recorder.streamNow() - spell.fromAt };
}

/** Read once a second, however many guns report. */
function useSpells(serials: readonly string[]): Tally | null {
  const { recorder } = useWorkspace();
  const { clock } = useServices();
  const [tally, setTally] = useState(() => readSpells(recorder, serials));
  const read = useEffectEvent(() => setTally(readSpells(recorder, serials)));
  useEffect(() => repeatEvery(clock, 1000, () => read()), [clock]);
  return tally;
}

function Strip({ serials, onStartFrom, onAdd, style }: Props): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const paired = useSignal(useWorkspace().pairedGuns);
  const large = useWindowClass() === "wide";
  const spell = useSpells(serials);
  const typing = useKeyboardState((keyboard) => keyboard.isVisible);
  if (!spell || typing) return null;
  const names = paired.filter(({ id }) => serials.includes(id)).map(({ name }) => name);
  const time = format.instant("time", spell.since);
  return (
    <Level
      testID="unrecorded"
      ratio={1}
      tone="loss"
      outline="loss"
      style={[styles.strip, large && styles.roomy, style]}
    >
      {large && <Icon name="warning" size={28} />}
      <Column gap="none" style={styles.words}>
        <AppText role="status" variant={large ? "heading" : "action"}>
          {unrecordedTitle(onAdd ? names : null, wording)}
        </AppText>
        <AppText variant="readout">
          {t("unassigned.live.figures", {
            powder: format.unbroken(format.amount("mass", spell.powderKg)),
            time: format.duration(spell.elapsedMs),
          })}
        </AppText>
      </Column>
      {onStartFrom && (
        <ActionButton
          compact
          label={t("unassigned.live.include", { time })}
          onPress={() => onStartFrom(spell.fromAt)}
          style={[styles.button, !large && styles.narrow]}
        />
      )}
      {onAdd && (
        <ActionButton
          compact
          label={t("unassigned.live.add")}
          onPress={() => onAdd(serials)}
          style={[styles.button, !large && styles.narrow]}
        />
      )}
    </Level>
  );
}

/** Shows while any of these guns sprays outside a run, unless the keyboard needs the room. */
export function UnrecordedStrip({ serials, ...strip }: Props): ReactNode {
  const { recorder } = useWorkspace();
  const spraying = useSignal(recorder.sprayingUnrecorded).filter((id) => serials.includes(id));
  const free = outsideRuns(spraying, useSignal(recorder.openRuns));
  return (
    free.length > 0 && (
      <Pinned>
        <Strip serials={free} {...strip} />
      </Pinned>
    )
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.s,
    minHeight: SIZE.booth,
    paddingLeft: SPACE.m,
  },
  roomy: { paddingVertical: 6, paddingRight: 6 },
  words: { flex: 1, paddingVertical: SPACE.xs },
  button: { minHeight: SIZE.booth },
  // It is the strip's whole end, so that the strip is no taller than a button.
  narrow: { alignSelf: "stretch", maxWidth: "32%", paddingHorizontal: SPACE.s, borderRadius: 0 },
});
