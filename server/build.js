// Bundles the server, with the rules that it shares with the app, into dist/. Packages stay outside.
const { build } = require('esbuild');
const { isBuiltin } = require('node:module');

const { dependencies } = require('./package.json');

const PHONE_STORAGE = /src\/lib\/(database|files)\//;

// A feature's headless.ts exports its storage beside its rules. None of those modules does anything
// by being loaded, and once esbuild is told so it leaves out the ones that the server does not use.
const dropUnusedAppModules = {
  name: 'drop-unused-app-modules',
  setup({ onResolve, resolve }) {
    onResolve({ filter: /^(\.|@\/)/ }, async ({ path, kind, resolveDir, pluginData }) => {
      if (pluginData === 'resolving') return undefined;
      const file = await resolve(path, { kind, resolveDir, pluginData: 'resolving' });
      return { ...file, sideEffects: file.path.startsWith(__dirname) };
    });
  },
};

function packageOf(importPath) {
  return importPath.match(/^(@[^/]+\/)?[^/]+/)[0];
}

/** What would work in the checkout, where all the app's packages are, and must not be deployed. */
function faultsIn({ inputs, imports }) {
  const storage = Object.keys(inputs).filter((file) => PHONE_STORAGE.test(file));
  const unlisted = imports.filter(({ path }) => !isBuiltin(path) && !dependencies[packageOf(path)]);
  return [
    ...storage.map((file) => `The server loads ${file}, which is the phone's storage.`),
    ...unlisted.map(({ path }) => `The server loads ${path}, which server/package.json lacks.`),
  ];
}

async function main() {
  const { metafile } = await build({
    absWorkingDir: __dirname,
    entryPoints: { main: 'main.ts', 'reader/main': 'smartfill/reader/main.ts' },
    outdir: 'dist',
    bundle: true,
    platform: 'node',
    target: 'node20',
    packages: 'external',
    // The project's tsconfig extends Expo's, which a server does not install.
    tsconfigRaw: { compilerOptions: { strict: true, paths: { '@/*': ['../src/*'] } } },
    plugins: [dropUnusedAppModules],
    metafile: true,
  });

  const faults = new Set(Object.values(metafile.outputs).flatMap(faultsIn));
  if (faults.size > 0) throw new Error([...faults].join('\n'));
}

main();
