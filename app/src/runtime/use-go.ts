import { useNavigation, useRoute } from '@react-navigation/native';
import { createContext, useContext } from 'react';
import type { ScreenName, ScreenParams } from './screens';

type Open = <Name extends ScreenName>(
  name: Name,
  ...params: undefined extends ScreenParams[Name]
    ? [params?: ScreenParams[Name]]
    : [params: ScreenParams[Name]]
) => void;

export interface Go {
  /** Works alike whether the screen is a tab for this person or not. */
  to: Open;
  /** Opens a screen in place of this one. */
  instead: Open;
  /** Opens an entry of the tabs or the side bar, and closes whatever else is open. */
  toSection(name: string): void;
  /** Opens a link path, such as a notification's. An unknown one does nothing. */
  toPath(path: string): void;
  back(): void;
}

export const GoContext = createContext<Go | null>(null);

export function useGo(): Go {
  const go = useContext(GoContext);
  if (!go) throw new Error('Only screens and companions can navigate');
  return go;
}

type Params<Name extends ScreenName> = NonNullable<ScreenParams[Name]>;

/** This screen's parameters, and a way to change them so that a reload keeps them. */
export function useParams<Name extends ScreenName>(): [
  Params<Name>,
  (changes: Partial<Params<Name>>) => void,
] {
  const navigation = useNavigation();
  return [
    (useRoute().params ?? {}) as Params<Name>,
    (changes) => navigation.setParams(changes as never),
  ];
}
