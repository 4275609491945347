import {readFileSync, readdirSync, rmSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';

// The bundle is an ES module, and the CommonJS inside it expects this.
const REQUIRE = `import {createRequire as createBundleRequire} from 'node:module';
const require = createBundleRequire(import.meta.url);`;

const collectLicences = (root, inputs) => {
  const packages = Object.keys(inputs).flatMap(
    path => /^.*node_modules\/(@[^/]+\/)?[^/]+/.exec(path)?.[0] ?? [],
  );
  return [...new Set(packages)].sort().map(path => {
    const read = file => readFileSync(join(root, path, file), 'utf8');
    const {name, version, license} = JSON.parse(read('package.json'));
    const file = readdirSync(join(root, path)).find(entry =>
      /^licen[cs]e(\.|-|$)/i.test(entry),
    );
    return `${name} ${version} (${license})\n\n${file ? read(file) : ''}`;
  });
};

export const bundleServer = async root => {
  // Loaded only when there is something to build, to keep a second start quick.
  const {build} = await import('esbuild');
  const outdir = join(root, 'server/dist');
  rmSync(outdir, {recursive: true, force: true});
  const {metafile} = await build({
    absWorkingDir: root,
    entryPoints: {cli: 'server/src/cli/main.ts'},
    outdir,
    bundle: true,
    splitting: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    // PGlite reads its WebAssembly from files beside its own code.
    external: ['@electric-sql/pglite'],
    banner: {js: REQUIRE},
    metafile: true,
    logLevel: 'error',
  });
  writeFileSync(
    join(outdir, 'THIRD-PARTY-LICENCES.txt'),
    collectLicences(root, metafile.inputs).join('\n\n'),
  );
};
