import {
  createContext,
  useContext,
  useImperativeHandle,
  useRef,
  useState,
  type ComponentRef,
  type ReactNode,
  type Ref,
} from 'react';
import {
  Animated,
  Platform,
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
  type ViewProps,
} from 'react-native';
import type { GridWidths } from './layout';

export interface Offset {
  x: number;
  y: number;
}

export interface ScrollerHandle {
  scrollTo(offset: Offset): void;
  focus(): void;
}

interface ScrollerProps {
  ref: Ref<ScrollerHandle>;
  widths: GridWidths;
  header: ReactNode;
  footer: ReactNode;
  onScroll: (offset: Partial<Offset>) => void;
  /** Of a scroll bar that takes room from the rows. */
  onBarWidth: (width: number) => void;
  /** Roles and keys, which only a browser reads. */
  browserProps: object;
  children: ReactNode;
}

interface PinnedProps extends Pick<ViewProps, 'style' | 'children'> {
  side: 'left' | 'right';
  widths: GridWidths;
}

type ScrollRef = ComponentRef<typeof ScrollView>;
type ScrollEvent = Parameters<NonNullable<ScrollViewProps['onScroll']>>[0];

function BrowserScroller(props: ScrollerProps): ReactNode {
  const { ref, widths, header, footer, onScroll, onBarWidth, browserProps, children } = props;
  const scroller = useRef<ScrollRef>(null);
  function measureBar(): void {
    const box = scroller.current as { offsetWidth?: number; clientWidth?: number } | null;
    if (box?.offsetWidth && box.clientWidth) onBarWidth(box.offsetWidth - box.clientWidth);
  }
  useImperativeHandle(ref, () => ({
    scrollTo: (offset) => scroller.current?.scrollTo({ ...offset, animated: false }),
    focus: () => (scroller.current as { focus?(): void } | null)?.focus?.(),
  }));
  return (
    <ScrollView
      {...browserProps}
      ref={scroller}
      tabIndex={0}
      style={[css.scroller, widths.scrolls && css.bothWays]}
      contentContainerStyle={{ width: widths.whole }}
      onLayout={measureBar}
      onContentSizeChange={measureBar}
      scrollEventThrottle={1}
      onScroll={({ nativeEvent: { contentOffset } }) => onScroll({ ...contentOffset })}
    >
      <View style={css.top}>{header}</View>
      {children}
      <View style={css.bottom}>{footer}</View>
    </ScrollView>
  );
}

/** Whatever sticks is a layer of its own, which the browser places again after any change. */
function BrowserPinned({ side, widths, style, children }: PinnedProps): ReactNode {
  return <View style={[widths.scrolls && css[side], style]}>{children}</View>;
}

const SidewaysContext = createContext(new Animated.Value(0));

/** A native view scrolls one way only, and nothing in it sticks to a side. */
function NativeScroller({
  ref,
  widths,
  header,
  footer,
  onScroll,
  children,
}: ScrollerProps): ReactNode {
  const across = useRef<ScrollRef>(null);
  const down = useRef<ScrollRef>(null);
  const [sideways] = useState(() => new Animated.Value(0));
  useImperativeHandle(ref, () => ({
    scrollTo({ x, y }) {
      across.current?.scrollTo({ x });
      down.current?.scrollTo({ y });
    },
    focus() {},
  }));
  return (
    <SidewaysContext value={sideways}>
      <Animated.ScrollView
        ref={across}
        horizontal
        bounces={false}
        onScroll={Animated.event([{ nativeEvent: { contentOffset: { x: sideways } } }], {
          useNativeDriver: true,
          listener: (event) => onScroll({ x: (event as ScrollEvent).nativeEvent.contentOffset.x }),
        })}
      >
        <View style={{ width: widths.whole }}>
          {header}
          <ScrollView
            ref={down}
            onScroll={({ nativeEvent }) => onScroll({ y: nativeEvent.contentOffset.y })}
          >
            {children}
          </ScrollView>
          {footer}
        </View>
      </Animated.ScrollView>
    </SidewaysContext>
  );
}

function NativePinned({ side, widths, style, children }: PinnedProps): ReactNode {
  const hidden = side === 'left' ? 0 : widths.whole - widths.view;
  const translateX = Animated.subtract(useContext(SidewaysContext), hidden);
  return (
    <Animated.View style={[style, { zIndex: 1, transform: [{ translateX }] }]}>
      {children}
    </Animated.View>
  );
}

const IN_BROWSER = Platform.OS === 'web';

/** Scrolls both ways, under a header and over a footer that stay in view. */
export const Scroller = IN_BROWSER ? BrowserScroller : NativeScroller;
/** The part of a row that stays at one side. */
export const Pinned = IN_BROWSER ? BrowserPinned : NativePinned;

const stuck = (edge: string, zIndex: number): object => ({ position: 'sticky', [edge]: 0, zIndex });

const css = StyleSheet.create({
  scroller: { overflowAnchor: 'none', outlineStyle: 'none' } as object,
  bothWays: { overflowX: 'auto' } as object,
  top: stuck('top', 2),
  bottom: stuck('bottom', 2),
  left: stuck('left', 1),
  right: stuck('right', 1),
});
