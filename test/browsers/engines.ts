/** Firefox's own traffic: updates, remote settings, push, probes and reports. */
const QUIET_FIREFOX = {
  'app.normandy.enabled': false,
  'app.update.disabledForTesting': true,
  'browser.region.network.url': '',
  'browser.safebrowsing.update.enabled': false,
  'datareporting.healthreport.uploadEnabled': false,
  'dom.push.connection.enabled': false,
  'extensions.getAddons.cache.enabled': false,
  'extensions.systemAddon.update.enabled': false,
  'extensions.update.enabled': false,
  'media.gmp-manager.updateEnabled': false,
  'network.captive-portal-service.enabled': false,
  'network.connectivity-service.enabled': false,
  'network.dns.disablePrefetch': true,
  'network.proxy.allow_bypass': false,
  'network.proxy.failover_direct': false,
  'network.trr.mode': 5,
  'services.settings.server': 'data:,#remote-settings-dummy/v1',
};

/** Each has `home` for its home, and saves downloads there. */
export const ENGINES = {
  WebKit: () => ({
    command: 'WebKitWebDriver',
    args: [],
    env: { WEBKIT_DISABLE_COMPOSITING_MODE: '1', NO_AT_BRIDGE: '1', GSETTINGS_BACKEND: 'memory' },
    capabilities: {},
  }),
  Firefox: (home: string) => ({
    command: 'geckodriver',
    args: ['--websocket-port=0', `--profile-root=${home}`],
    env: { MOZ_REMOTE_SETTINGS_DEVTOOLS: '1' },
    capabilities: {
      'moz:firefoxOptions': {
        args: ['-headless'],
        prefs: {
          ...QUIET_FIREFOX,
          'intl.accept_languages': 'en-GB',
          'browser.download.folderList': 2,
          'browser.download.dir': home,
        },
      },
    },
  }),
};
