const { readdirSync } = require('node:fs');
const path = require('node:path');

// Both lists run from the lowest layer to the highest. A layer imports only earlier ones.
const DIRECTORY_LAYERS = [
  'domain',
  'database',
  'adapters',
  'middleware',
  'access',
  'sync',
  'records',
  'features',
  'jobs',
];

// A feature needs an entry only when another feature imports it.
const FEATURE_LAYERS = [
  'pages',
  'ai',
  'account',
  'auth',
  'invites',
  'reminders',
  'checklistItems',
  'meals',
  'players',
  'tournaments',
  'matches',
  'travelItems',
  'sharedCosts',
  'expenses',
  'budgets',
  'college',
  'calendarFeeds',
  'exports',
];

const SOURCE_DIRECTORY = path.join(__dirname, 'src');
const FEATURES_DIRECTORY = path.join(SOURCE_DIRECTORY, 'features');
const MESSAGE = 'A layer imports only the layers before it in server/layers.cjs.';

function listEntries(directory) {
  return readdirSync(directory, { withFileTypes: true });
}

/** A subdirectory that `layers` omits is above all of them. */
function buildZones(directory, layers, sharedFiles = []) {
  return listEntries(directory)
    .filter((entry) => entry.isDirectory())
    .map(({ name }) => {
      const lowerLayers = layers.includes(name) ? layers.slice(0, layers.indexOf(name)) : layers;
      const except = [name, ...lowerLayers, ...sharedFiles];
      return { target: path.join(directory, name), from: directory, except, message: MESSAGE };
    });
}

// The modules directly in src/, except the two that compose the server, are below every layer
// but domain/.
const SHARED_FILES = listEntries(SOURCE_DIRECTORY)
  .filter((entry) => entry.isFile() && !['app.js', 'index.js'].includes(entry.name))
  .map(({ name }) => name);

/** Zones for ESLint's `import/no-restricted-paths`. */
module.exports = [
  ...buildZones(SOURCE_DIRECTORY, DIRECTORY_LAYERS, SHARED_FILES),
  ...buildZones(FEATURES_DIRECTORY, FEATURE_LAYERS),
  {
    target: SHARED_FILES.map((name) => path.join(SOURCE_DIRECTORY, name)),
    from: SOURCE_DIRECTORY,
    except: ['domain', ...SHARED_FILES],
    message: MESSAGE,
  },
  {
    target: path.join(__dirname, 'migrations'),
    from: SOURCE_DIRECTORY,
    message: 'A migration must not change with the source: use migrations/helpers/.',
  },
];
