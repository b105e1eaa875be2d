import type { ParamListBase } from '@react-navigation/native';
import type { createNativeStackNavigator } from '@react-navigation/native-stack';

/** Lays screens on one another. */
export type ScreenStack = ReturnType<typeof createNativeStackNavigator<ParamListBase>>;
