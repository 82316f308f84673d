// The phone checks that need no Android or Apple SDK. Their output goes to build/native.
import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { mkdir, rm } from 'node:fs/promises';
import { join, relative, resolve } from 'node:path';
import { promisify } from 'node:util';

import uniq from 'lodash/uniq.js';

import { SAMPLE_PASSWORD } from '../dev/localServer.js';
import { SAMPLE_STAFF } from '../dev/sample/staff.js';

const OUTPUT_DIRECTORY = resolve('build/native');
const REACT_NATIVE_CLI = 'node_modules/react-native/cli.js';
const CODEGEN_SCRIPT = 'node_modules/react-native/scripts/generate-codegen-artifacts.js';
const HERMES_DIRECTORIES = {
  'linux-x64': 'linux64-bin',
  'darwin-x64': 'osx-bin',
  'darwin-arm64': 'osx-bin',
};

const RELEASE_SOURCE_PATTERN = /^(index\.js$|app\.json$|(src|domain|assets|node_modules)\/)/;
const PACKAGE_DIRECTORY_PATTERN = /^.*node_modules\/(@[^/]+\/)?[^/]+/;
const PREVIEW_PACKAGES = ['idb-keyval', 'react-dom', 'react-native-web'];
const TEST_CREDENTIALS = [SAMPLE_PASSWORD, ...SAMPLE_STAFF.map(({ email }) => email)];

const runCommand = async (command, args) =>
  (await promisify(execFile)(command, args, { maxBuffer: Infinity })).stdout;

const readJson = path => JSON.parse(readFileSync(path, 'utf8'));

const assertEmpty = (values, description) =>
  assert.ok(values.length === 0, `${description}: ${values.join(', ')}`);

const readPackage = directory => ({
  ...readJson(join(directory, 'package.json')),
  hasNativeCode: readdirSync(directory).some(name => name.endsWith('.podspec')),
});

/** Resolves to the bundle's `path`, and the `sources` and `packages` that it contains. */
const buildBundle = async platform => {
  const path = join(OUTPUT_DIRECTORY, `${platform}.jsbundle`);
  // Unminified, as Gradle and Xcode pass it to Hermes.
  await runCommand(process.execPath, [
    REACT_NATIVE_CLI,
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${path}`,
    `--sourcemap-output=${path}.map`,
  ]);
  const sources = readJson(`${path}.map`)
    .sources.filter(source => source !== '__prelude__')
    .map(source => relative('.', source));
  const directories = sources.map(source => source.match(PACKAGE_DIRECTORY_PATTERN)?.[0]);
  console.log(`${platform}: bundled ${sources.length} modules`);
  return { platform, path, sources, packages: uniq(directories).filter(Boolean).map(readPackage) };
};

const checkBundleContents = ({ platform, path, sources, packages }) => {
  const code = readFileSync(path, 'utf8');
  assert.ok(sources.includes('src/device/index.js'), `${path} lacks the native device`);
  assertEmpty(
    sources.filter(source => !RELEASE_SOURCE_PATTERN.test(source)),
    `${path} contains files from outside the app`
  );
  assertEmpty(
    packages.map(({ name }) => name).filter(name => PREVIEW_PACKAGES.includes(name)),
    `${path} contains browser preview packages`
  );
  assertEmpty(
    TEST_CREDENTIALS.filter(credential => code.includes(credential)),
    `${path} contains test logins`
  );
  console.log(`${platform}: nothing from dev/, test/ or server/, and no test login`);
};

const compileBytecode = async ({ platform, path }) => {
  const host = `${process.platform}-${process.arch}`;
  if (!HERMES_DIRECTORIES[host]) {
    console.warn(`${platform}: SKIPPED Hermes compilation, which has no binary for ${host}`);
    return;
  }
  const compiler = `node_modules/hermes-compiler/hermesc/${HERMES_DIRECTORIES[host]}/hermesc`;
  await runCommand(compiler, ['-O', '-w', '-emit-binary', '-out', `${path}.hbc`, path]);
  console.log(`${platform}: compiled to Hermes bytecode`);
};

const listNativeLibraries = ({ packages }) =>
  packages.filter(({ name, hasNativeCode }) => hasNativeCode && name !== 'react-native');

// Only direct dependencies are linked, so a transitive native library would crash on import.
const checkAutolinking = (bundle, { dependencies }) => {
  const { platform } = bundle;
  const names = listNativeLibraries(bundle).map(({ name }) => name);
  assertEmpty(
    names.filter(name => !dependencies[name]?.platforms[platform]),
    `Native libraries are not autolinked for ${platform}`
  );
  console.log(`${platform}: ${names.length} native libraries are autolinked`);
};

const checkCodegen = async bundle => {
  const { platform } = bundle;
  const directory = join(OUTPUT_DIRECTORY, `codegen-${platform}`);
  await runCommand(process.execPath, [CODEGEN_SCRIPT, '-p', '.', '-t', platform, '-o', directory]);
  const generatedPaths = readdirSync(directory, { recursive: true });
  const specNames = listNativeLibraries(bundle).flatMap(each => each.codegenConfig?.name ?? []);
  assertEmpty(
    specNames.filter(name => !generatedPaths.some(path => path.includes(name))),
    `Codegen produced no ${platform} output for`
  );
  console.log(`${platform}: generated code for ${specNames.length} libraries`);
};

await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
await mkdir(OUTPUT_DIRECTORY, { recursive: true });
const cliConfig = JSON.parse(await runCommand(process.execPath, [REACT_NATIVE_CLI, 'config']));

// Metro uses every core, so the bundles are built in sequence. The Hermes compiler uses one.
const bundles = [await buildBundle('android'), await buildBundle('ios')];
for (const bundle of bundles) {
  checkBundleContents(bundle);
  checkAutolinking(bundle, cliConfig);
  await checkCodegen(bundle);
}
await Promise.all(bundles.map(compileBytecode));
