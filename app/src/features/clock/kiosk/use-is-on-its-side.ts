import { useWindowDimensions } from 'react-native';

/** What a name, the PIN pad and two rows of buttons need when one is under the other. */
const STACKED_HEIGHT = 640;

/** A phone or small tablet that lies too low for them, so that the pad goes beside the rest. */
export function useIsOnItsSide(): boolean {
  const { width, height } = useWindowDimensions();
  return width > height && height < STACKED_HEIGHT;
}
