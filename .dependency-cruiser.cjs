const shipped = '^(domain|contract|server|app)/src/';
const unitTest = '\\.test\\.tsx?$';

/** Each may import only from those before it. */
const GROUPS = [
  'identity',
  'company',
  'messaging',
  'terms',
  'scheduling',
  'clock',
  'payroll',
  'people',
  'overview',
];
const grouped = '(server/src/features|server/src/db/schema|contract/src/routes)';

const forbid = (name, from, to) => ({ name, severity: 'error', from, to });
const source = (path) => ({ path, pathNot: unitTest });

module.exports = {
  forbidden: [
    forbid('no-cycles', {}, { circular: true }),
    {
      ...forbid(
        'no-cycles-between-features',
        { path: '/features/[^/]+/[^/]+$' },
        { circular: true },
      ),
      scope: 'folder',
    },
    forbid('shipped-code-has-no-stand-ins', source(shipped), { path: '^(dev|test|bench)/' }),
    forbid('domain-stands-alone', source('^domain/'), { path: '^(contract|server|app)/' }),
    forbid('contract-knows-only-domain', source('^contract/'), { path: '^(server|app)/' }),
    forbid('server-never-imports-app', source('^server/'), { path: '^app/(?!package\\.json)' }),
    forbid('app-never-imports-server', source('^app/'), { path: '^server/' }),
    forbid('only-the-server-uses-node', source('^(domain|contract|app)/src/'), {
      dependencyTypes: ['core'],
    }),
    forbid('zone-database-stays-on-the-server', source('^(app|contract)/src/'), {
      path: '^domain/src/time-zones/',
      reachable: true,
    }),
    ...GROUPS.slice(0, -1).map((group, place) =>
      forbid(`${group}-imports-only-earlier-groups`, source(`^${grouped}/${group}/`), {
        path: `^${grouped}/(${GROUPS.slice(place + 1).join('|')})/`,
      }),
    ),
    forbid(
      'every-feature-is-in-a-group',
      {},
      {
        path: `^(${grouped}|app/src/features)/(?!(index|all-features|columns)\\.ts|(${GROUPS.join('|')})/)`,
      },
    ),
    forbid('features-meet-at-their-index', source('^(server|app)/src/features/([^/]+/[^/]+)/'), {
      path: '^$1/src/features/',
      pathNot: ['^$1/src/features/$2/', '^$1/src/features/[^/]+/[^/]+/index\\.ts$'],
    }),
    forbid(
      'only-readers-give-way-to-punches',
      {
        path: '^server/src/features/',
        pathNot: '/((read|write)-[^/]+|sort-by-name|compare-rows|submit-punch)\\.ts$',
      },
      { path: '^server/src/pacing/paced' },
    ),
    forbid('lower-layers-know-no-screens', source('^app/src/(client|device|runtime|ui|i18n)/'), {
      path: '^app/src/(features|shell|entries)/',
    }),
    forbid('client-has-no-react', source('^app/src/client/'), {
      path: 'node_modules/(react|react-native|swr)/',
    }),
    forbid(
      'only-entries-choose-adapters',
      { path: '^app/src/', pathNot: ['^app/src/(entries|device/(phone|browser))/', unitTest] },
      { path: '^app/src/device/(phone|browser)/' },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
    },
  },
};
