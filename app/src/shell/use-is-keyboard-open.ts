import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

/** Android says nothing until the keyboard has moved. */
const WHEN = Platform.OS === 'ios' ? 'Will' : 'Did';

/** Always false in a browser, whose keyboard covers the page rather than shrinking it. */
export function useIsKeyboardOpen(): boolean {
  const [isOpen, setIsOpen] = useState(false);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(`keyboard${WHEN}Show`, () => setIsOpen(true)),
      Keyboard.addListener(`keyboard${WHEN}Hide`, () => setIsOpen(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return isOpen;
}
