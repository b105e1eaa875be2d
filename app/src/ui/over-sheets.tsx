import {
  createContext,
  useContext,
  useId,
  useLayoutEffect,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';

interface Overlay {
  content: ReactNode;
  topSheet: string | undefined;
  setOpenSheets: Dispatch<SetStateAction<string[]>>;
}

const OverlayContext = createContext<Overlay | null>(null);

/**
 * Draws `overlay` inside whichever sheet was opened last, or by itself when none is open. iOS
 * shows a second modal only if it is inside the first.
 */
export function OverSheets({
  overlay,
  children,
}: {
  overlay: ReactNode;
  children: ReactNode;
}): ReactNode {
  const [openSheets, setOpenSheets] = useState<string[]>([]);
  const topSheet = openSheets.at(-1);
  // The overlay may be a sheet, which must not be asked to hold itself.
  const content = <OverlayContext value={null}>{overlay}</OverlayContext>;
  return (
    <OverlayContext value={{ content, topSheet, setOpenSheets }}>
      {children}
      {topSheet === undefined && content}
    </OverlayContext>
  );
}

/** The place in each sheet where the overlay goes. */
export function OverlaySlot(): ReactNode {
  const id = useId();
  const { content, topSheet, setOpenSheets } = useContext(OverlayContext) ?? {};
  useLayoutEffect(() => {
    setOpenSheets?.((ids) => [...ids, id]);
    return () => setOpenSheets?.((ids) => ids.filter((other) => other !== id));
  }, [id, setOpenSheets]);
  return topSheet === id && content;
}
