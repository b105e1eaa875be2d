import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { ScreenFrame, usePageStyle, type ScreenFrameProps } from './screen-frame';
import { GUTTER, useIsWide } from './theme';

export function Screen({
  children,
  footer,
  ...frame
}: ScreenFrameProps & { children: ReactNode }): ReactNode {
  // On a desk there is no thumb to be under, and the window's foot may be far from the form.
  const isWide = useIsWide();
  return (
    <ScreenFrame {...frame} footer={!isWide && footer}>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          usePageStyle(frame.width),
          { gap: 12, paddingTop: 4, paddingBottom: GUTTER, flexGrow: 1 },
        ]}
      >
        {children}
        {isWide && footer}
      </ScrollView>
    </ScreenFrame>
  );
}
