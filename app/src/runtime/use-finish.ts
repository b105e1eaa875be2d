import { useToast } from '../ui';
import { useGo } from './use-go';

/** Says that a screen's work is done, and leaves it. */
export function useFinish(): (message: string) => void {
  const go = useGo();
  const toast = useToast();
  return (message) => {
    toast(message);
    go.back();
  };
}
