import { startTransition, useEffect, useState, type ComponentType, type ReactNode } from 'react';

/**
 * A screen whose code a browser loads when it is first opened. `React.lazy` is not used because
 * Suspense holds new content back for 300 ms, and remembers a failed load for good.
 */
export function lazyScreen(load: () => Promise<{ default: ComponentType }>): ComponentType {
  let loaded: { default: ComponentType } | undefined;

  return function LazyScreen(): ReactNode {
    const [module, setModule] = useState(loaded);
    const [failure, setFailure] = useState<unknown>();
    useEffect(() => {
      if (module) return;
      // As a transition, so that the tap is answered on screen before the new one is drawn.
      load().then((result) => startTransition(() => setModule((loaded = result))), setFailure);
    }, [module]);
    if (failure) throw failure;
    return module ? <module.default /> : null;
  };
}
