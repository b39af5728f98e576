function forbidImport(name, from, to) {
  return { name, severity: 'error', from, to };
}

module.exports = {
  forbidden: [
    forbidImport('no-dev-code-in-product', { path: '^(apps|packages)/' }, { path: '^(dev|test|bench)/' }),
    forbidImport('no-app-code-in-packages', { path: '^packages/' }, { path: '^apps/' }),
    forbidImport(
      'no-imports-between-apps',
      { path: '^apps/([^/]+)/' },
      { path: '^apps/', pathNot: '^apps/$1/' },
    ),
    forbidImport(
      'features-import-each-other-through-index',
      { path: '^(apps/[^/]+/src/features|packages/domain/src)/([^/]+)/' },
      { path: '^$1/[^/]+/', pathNot: ['^$1/$2/', '^$1/[^/]+/index\\.ts$'] },
    ),
    forbidImport(
      'no-features-in-shared-layers',
      { path: '^apps/[^/]+/src/(ui|ports|adapters|database|sync|api|services|i18n|http|jobs)/' },
      { path: '^apps/[^/]+/src/features/' },
    ),
    forbidImport('no-cycles', {}, { circular: true }),
  ],
  options: {
    exclude: [
      '\\.test\\.tsx?$',
      '/\\.cache/',
      '^apps/mobile/(ios|android)/',
      'node_modules/(?!@business-travel)',
    ],
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'require', 'default'] },
  },
};
