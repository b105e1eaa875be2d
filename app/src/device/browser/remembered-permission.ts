export interface RememberedPermission {
  state(): Promise<PermissionState>;
  /** Notes how the browser has just answered a use of it. */
  note(isGranted: boolean): void;
}

/**
 * Safari reports `prompt` after each load whatever the person has said, and so does Firefox unless
 * told to remember. Someone who agreed last time is taken to agree still: if the browser does want
 * to ask again, it does so when the permission is used.
 */
export function rememberedPermission(name: 'geolocation' | 'camera'): RememberedPermission {
  const key = `granted:${name}`;
  // Only for this page, since a refusal may be lifted in settings that no page can see.
  let isRefused = false;

  return {
    async state() {
      const { state } = await navigator.permissions.query({ name });
      if (state !== 'prompt') return state;
      if (isRefused) return 'denied';
      return localStorage.getItem(key) ? 'granted' : 'prompt';
    },
    note(isGranted) {
      isRefused = !isGranted;
      if (isGranted) localStorage.setItem(key, 'yes');
      else localStorage.removeItem(key);
    },
  };
}
