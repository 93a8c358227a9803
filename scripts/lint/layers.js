const path = require('node:path');

/** From the top down. Each imports only from those after it. */
const LAYERS = [
  'index.js',
  'dev',
  'App.tsx',
  'src/AppProviders.tsx',
  'src/navigation',
  'src/screens',
  'src/widgets',
  'libs/device',
  'libs/ai',
  'libs/components',
  'libs/providers',
  'libs/redux',
  'libs/localization',
  'libs/styles',
  'libs/core',
  'libs/common',
];

const onlyFor = (from, users, message) => ({
  from,
  target: LAYERS.filter(layer => layer !== from && !users.includes(layer)),
  message,
});

/** The options of `import/no-restricted-paths`. */
module.exports = {
  basePath: path.join(__dirname, '../..'),
  zones: [
    ...LAYERS.slice(1).map((target, index) => ({
      target,
      from: LAYERS.slice(0, index + 1),
      message: 'A folder imports only from those below it.',
    })),
    onlyFor('dev', [], 'Nothing that ships imports dev/.'),
    onlyFor('test', [], 'Only tests import test/.'),
    onlyFor('bench', [], 'Only benchmarks import bench/.'),
    onlyFor('libs/device', ['index.js'], 'Use the service that is handed in.'),
    onlyFor(
      'libs/ai',
      ['index.js', 'dev'],
      'Use the service that is handed in.',
    ),
  ],
};
