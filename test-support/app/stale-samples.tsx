// Never run: the test of the compiler must find the faults in these.
import { useRef } from "react";
import { Text } from "react-native";
import { useServices, useWorkspace } from "@/composition/react";
import { useSignalPart } from "@/core/react/use-signal";
import { planAfter } from "@/domain/jobs/rack-plan";

export function Stale() {
  const { clock } = useServices();
  const { prices, powders, jobs, fleet } = useWorkspace();
  const { find } = powders;
  const year = () => new Date().getFullYear();
  return (
    <Text onPress={() => clock.elapsed()}>
      {[clock.now(), prices.get().currency, find("a")?.name, planAfter(null, jobs).job]}
      {[fleet.gun("a")].map((gun) => gun.state.get().link)}
      {year()}
      {useSignalPart(powders, () => powders.find("b")?.name)}
    </Text>
  );
}

export function Uncompiled() {
  return <Text>{useRef("").current}</Text>;
}
