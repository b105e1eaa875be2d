import {
  createNavigatorFactory,
  StackRouter,
  useNavigationBuilder,
} from '@react-navigation/native';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ScreenStack } from '../ports';

/** The native stack's web version would bring headers and animation, which are never shown, to the first page. */
function Navigator({
  children,
  layout,
  screenLayout,
}: ComponentProps<ScreenStack['Navigator']>): ReactNode {
  const { state, descriptors, render } = useNavigationBuilder(StackRouter, {
    children,
    layout,
    screenLayout,
  } as Parameters<typeof useNavigationBuilder>[1]);

  return render(
    <View style={styles.stack}>
      {state.routes.map(({ key }, index) => (
        <View
          key={key}
          aria-hidden={index !== state.index}
          style={[StyleSheet.absoluteFill, index !== state.index && styles.covered]}
        >
          {descriptors[key]?.render()}
        </View>
      ))}
    </View>,
  );
}

export const Stack: ScreenStack = createNavigatorFactory(Navigator)();

const styles = StyleSheet.create({
  stack: { flex: 1 },
  covered: { display: 'none' },
});
