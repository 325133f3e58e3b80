module.exports = {
  workspaces: {
    '.': {
      // Only this package's font files are imported.
      ignoreDependencies: ['@expo-google-fonts/inter'],
      entry: [
        'dev/{,preview/}{index,app.config,babel.config,metro.config}.js',
        'dev/server/{index.cjs,callableClient.js}',
        'dev/console/{main.js,nodeClient.mjs}',
        'dev/screenshots/scenes/*.mjs',
        'scripts/**/generate*.mjs',
        'benchmarks/*/index.mjs',
        'tests/**/*.test.js',
        'tests/support/{phoneResolver.js,serveBackend.mjs,setupPhone.js}',
      ],
    },
    functions: { entry: ['scripts/*.js'] },
    'functions/domain': { includeEntryExports: true },
  },
};
