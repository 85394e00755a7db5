import { useIsFocused } from "@react-navigation/native";
import { createContext, type ReactNode, useContext, useEffect, useId, useState } from "react";
import { AccessibilityInfo, Keyboard } from "react-native";
import { ConfirmDialog, type Question } from "@/design-system/overlays/confirm-dialog";
import {
  ToastBubble,
  type ToastKind,
  type ToastMessage,
} from "@/design-system/overlays/toast-bubble";

const TOAST_MS: Record<ToastKind, number> = { done: 3000, failed: 7000 };

type Asked = { question: Question; answer: (confirmed: boolean) => void };

type Controls = {
  toast: (text: string, kind?: ToastKind) => void;
  confirm: (question: Question) => Promise<boolean>;
  addOutlet: (id: string) => () => void;
};

type Showing = { toast: ToastMessage | null; asked?: Asked; topOutlet?: string };

const ControlsContext = createContext<Controls | null>(null);
const ShowingContext = createContext<Showing>({ toast: null });

/** Gives the app its toasts and confirm dialogs. Mount it inside the appearance and safe-area providers. */
export function OverlayProvider({ children }: { children: ReactNode }): ReactNode {
  const [toast, setToast] = useState<ToastMessage | null>(null);
  const [questions, setQuestions] = useState<Asked[]>([]);
  const [outlets, setOutlets] = useState<string[]>([]);

  const controls: Controls = {
    toast: (text, kind = "done") => setToast({ text, kind }),
    confirm: (question) =>
      new Promise((resolve) => {
        const answer = (confirmed: boolean): void => {
          setQuestions((all) => all.filter((asked) => asked.answer !== answer));
          resolve(confirmed);
        };
        Keyboard.dismiss();
        setQuestions((all) => [...all, { question, answer }]);
      }),
    addOutlet: (id) => {
      setOutlets((all) => [...all, id]);
      return () => setOutlets((all) => all.filter((other) => other !== id));
    },
  };

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(() => setToast(null), TOAST_MS[toast.kind]);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ControlsContext value={controls}>
      <ShowingContext value={{ toast, asked: questions[0], topOutlet: outlets.at(-1) }}>
        {children}
        <Dialog />
      </ShowingContext>
    </ControlsContext>
  );
}

/** Without an outlet, it is for the screen itself, under every modal. */
type Place = { outlet?: string };

function Dialog({ outlet }: Place): ReactNode {
  const { asked, topOutlet } = useContext(ShowingContext);
  if (!asked || outlet !== topOutlet) return null;
  return <ConfirmDialog {...asked.question} onAnswer={asked.answer} />;
}

function Toast({ outlet, lift }: Place & { lift?: number }): ReactNode {
  const { toast, topOutlet } = useContext(ShowingContext);
  return toast && outlet === topOutlet ? <ToastBubble {...toast} lift={lift} /> : null;
}

/** Draws the toast above its parent, a screen's footer, while that screen is the one in view. */
export function ScreenToast(): ReactNode {
  return useIsFocused() ? <Toast /> : null;
}

/** Draws toasts and dialogs from a modal's footer: it would hide the screen's and, on iOS, block them. */
export function OverlayOutlet({ lift }: { lift: number }): ReactNode {
  const id = useId();
  const { addOutlet } = useControls();
  useEffect(() => addOutlet(id), [addOutlet, id]);
  return (
    <>
      <Toast outlet={id} lift={lift} />
      <Dialog outlet={id} />
    </>
  );
}

function useControls(): Controls {
  const controls = useContext(ControlsContext);
  if (!controls) throw new Error("Toasts, dialogs and sheets need an OverlayProvider above them");
  return controls;
}

export function useToaster(): Controls["toast"] {
  return useControls().toast;
}

export function useConfirm(): Controls["confirm"] {
  return useControls().confirm;
}
