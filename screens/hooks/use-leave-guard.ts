import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { useDiscardQuestion } from "@/screens/hooks/use-discard-question";

/** Leaves without the question: back, or by the navigation given. */
type Leave = (navigate?: () => void) => void;

/** Asks before unsaved typing is dropped, however the screen is left. Call the result after Save. */
export function useLeaveGuard(dirty: boolean): Leave {
  const navigation = useNavigation();
  const mayDiscard = useDiscardQuestion();
  const excused = useRef(false);

  usePreventRemove(dirty, async ({ data }) => {
    if (excused.current || (await mayDiscard())) navigation.dispatch(data.action);
  });

  return (navigate) => {
    excused.current = true;
    (navigate ?? navigation.goBack)();
    excused.current = false;
  };
}
