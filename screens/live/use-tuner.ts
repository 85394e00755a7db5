import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { missesView } from "@/components/live/miss-view";
import { createTuner, type Tuner } from "@/components/live/tuner";
import { useWording } from "@/components/wording";
import { useDeviceFeatures, useServices, useWorkspace } from "@/composition/react";
import { useToaster } from "@/design-system";
import type { Gun } from "@/domain/guns/gun";

/** The gun's tuner for the life of this screen, which must be keyed by the gun. */
export function useTuner(gun: Gun): Tuner {
  const wording = useWording();
  const { t } = wording;
  const { clock } = useServices();
  const { pairedGuns, presets } = useWorkspace();
  const { haptics, foreground } = useDeviceFeatures();
  const navigation = useNavigation();
  const toast = useToaster();

  // These listeners stay, since an answer can come after the screen has gone.
  const [tuner] = useState(() => {
    const made = createTuner(gun, clock, presets);
    made.onApplied((recipe) => {
      haptics.confirm();
      if (recipe) toast(t("live.recipe.applied", { name: recipe.name }));
    });
    made.misses.onNews((miss) => {
      const landed = miss.fate === "landed";
      if (!landed) haptics.fail();
      if (navigation.isFocused()) return;
      const { title, message } = missesView([miss], { linked: false, held: null }, wording);
      const name = pairedGuns.find(gun.id)?.name ?? gun.id;
      toast(t("live.miss.elsewhere", { title, name, message }), landed ? "done" : "failed");
    });
    return made;
  });

  useEffect(() => {
    const stopWatching = foreground.onChange(tuner.flush);
    return () => {
      stopWatching();
      tuner.flush();
    };
  }, [foreground, tuner]);

  return tuner;
}
