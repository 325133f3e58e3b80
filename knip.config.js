module.exports = {
  ignoreBinaries: ['firebase'],
  workspaces: {
    '.': {
      entry: [
        'index.js',
        'dev/{,preview/}{index,app.config,babel.config,metro.config}.js',
        'dev/server/index.js',
        'dev/screenshots/scenes/*.mjs',
        'scripts/**/generate*.mjs',
        'benchmarks/*/index.mjs',
        'tests/**/*.test.js',
        'tests/support/{phoneResolver,setupPhone}.js',
      ],
    },
    functions: { entry: ['scripts/*.js'] },
    'functions/domain': { includeEntryExports: true },
  },
};
