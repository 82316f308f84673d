import { createContext, useContext, useEffect, useRef, useState } from 'react';

export const DialogContext = createContext(null);

/**
 * `confirm({ title, message, confirmLabel, cancelLabel, isDestructive })` resolves to a boolean.
 * `inform({ title, message })` and `showError(error)` resolve when the dialog is closed.
 */
export const useDialog = () => useContext(DialogContext);

/** The enclosing Page's or Sheet's set of refs. It asks before closing while any is true. */
export const UnsavedInputContext = createContext(null);

/** Returns a ref. Set it to false to close the page or sheet without the question. */
export const useUnsavedInput = hasUnsavedInput => {
  const unsavedRefs = useContext(UnsavedInputContext);
  const unsavedRef = useRef(false);

  useEffect(() => {
    unsavedRef.current = hasUnsavedInput;
  }, [hasUnsavedInput]);

  useEffect(() => {
    unsavedRefs.add(unsavedRef);
    return () => {
      unsavedRefs.delete(unsavedRef);
    };
  }, [unsavedRefs]);
  return unsavedRef;
};

/** Wraps an async handler: it ignores presses while pending, and a rejection opens a dialog. */
export const useAsyncPress = onPress => {
  const dialog = useDialog();
  const [isPending, setIsPending] = useState(false);
  // State would still be stale for a second press in the same frame.
  const isPendingRef = useRef(false);

  const handlePress = async (...args) => {
    if (isPendingRef.current) return;
    const result = onPress(...args);
    if (!result?.then) return;
    isPendingRef.current = true;
    setIsPending(true);
    try {
      await result;
    } catch (error) {
      dialog.showError(error);
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  };
  return { handlePress, isPending };
};
