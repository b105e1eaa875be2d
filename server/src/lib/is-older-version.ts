const versionOrder = new Intl.Collator('en', { numeric: true });

export const isOlderVersion = (version: string, than: string): boolean =>
  versionOrder.compare(version, than) < 0;
