import { createContext, type PropsWithChildren, type ReactElement, useMemo, useState } from "react";

import type { ButtonVariant } from "@/components/Button";
import { Dialog, type DialogProps } from "@/components/Dialog";
import { useRequiredContext } from "@/hooks/useRequiredContext";

interface Question {
  title: string;
  message: string;
  cancelLabel?: string;
}

interface Choice<Value> extends Question {
  options: { label: string; value: Value; variant?: ButtonVariant }[];
}

interface Confirmation extends Question {
  confirmLabel: string;
  isDestructive?: boolean;
}

interface Dialogs {
  /** Resolves to the chosen option's value, or null if the user cancels. */
  choose: <Value>(choice: Choice<Value>) => Promise<Value | null>;
  confirm: (confirmation: Confirmation) => Promise<boolean>;
}

const DialogContext = createContext<Dialogs | null>(null);

export function DialogProvider({ children }: PropsWithChildren): ReactElement {
  const [queue, setQueue] = useState<DialogProps[]>([]);

  const dialogs = useMemo<Dialogs>(() => {
    function choose<Value>({ options, ...question }: Choice<Value>): Promise<Value | null> {
      return new Promise((resolve) => {
        function closeDialog(value: Value | null): void {
          setQueue((current) => current.filter((queued) => queued !== dialog));
          resolve(value);
        }
        const dialog: DialogProps = {
          ...question,
          actions: options.map(({ value, ...option }) => ({
            ...option,
            onPress: () => closeDialog(value),
          })),
          onCancel: () => closeDialog(null),
        };
        setQueue((current) => [...current, dialog]);
      });
    }

    async function confirm(confirmation: Confirmation): Promise<boolean> {
      const { confirmLabel, isDestructive, ...question } = confirmation;
      const variant = isDestructive ? "danger" : "primary";
      const options = [{ label: confirmLabel, value: true, variant } as const];
      return (await choose({ ...question, options })) === true;
    }

    return { choose, confirm };
  }, []);

  return (
    <DialogContext value={dialogs}>
      {children}
      {queue.length > 0 && <Dialog {...queue[0]} />}
    </DialogContext>
  );
}

export function useDialog(): Dialogs {
  return useRequiredContext(DialogContext, "DialogContext");
}
