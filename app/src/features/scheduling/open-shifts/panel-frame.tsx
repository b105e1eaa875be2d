import type { ComponentProps, ComponentType, ReactNode } from 'react';
import { Sheet, Text, type SidePanel } from '#ui';

type FrameProps = ComponentProps<typeof SidePanel> & { onClose: () => void };

/** What an open shift is shown in: the grid's side panel, or a sheet over any screen. */
export type PanelFrame = ComponentType<FrameProps>;

export function SheetFrame({ subtitle, children, ...sheet }: FrameProps): ReactNode {
  return (
    <Sheet {...sheet}>
      <Text color="muted">{subtitle}</Text>
      {children}
    </Sheet>
  );
}
