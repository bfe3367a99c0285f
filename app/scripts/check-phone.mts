// Does every part of a release build that needs neither Xcode nor the Android SDK.
import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const APP = path.join(import.meta.dirname, '..');
const ROOT = path.join(APP, '..');
const PACKAGES = path.join(ROOT, 'node_modules');
const PLATFORMS = ['android', 'ios'] as const;
const HERMESC_BUILDS: Record<string, string> = { darwin: 'osx-bin', win32: 'win64-bin' };
const HERMESC = path.join(
  PACKAGES,
  'hermes-compiler/hermesc',
  HERMESC_BUILDS[process.platform] ?? 'linux64-bin',
  'hermesc',
);
const STAND_IN = /^(\w+\/)?(dev|test)\/|\.test\.tsx?$/;

type Platform = (typeof PLATFORMS)[number];
type Linked = Record<string, { platforms: Record<Platform, object | null> }>;

const output = mkdtempSync(path.join(tmpdir(), 'check-phone-'));

const run = (program: string, args: string[]) =>
  execFileSync(program, args, { cwd: APP, encoding: 'utf8', stdio: 'pipe', maxBuffer: 2 ** 26 });
const reactNative = (...args: string[]) => run(process.execPath, [path.join(PACKAGES, 'react-native/cli.js'), ...args]);

function expectNone(problem: string, names: string[]) {
  if (names.length > 0) throw new Error([`${problem}:`, ...names].join('\n  '));
}

function checkAutolinking() {
  const linked: Linked = JSON.parse(reactNative('config')).dependencies;
  const native = Object.keys(JSON.parse(readFileSync(path.join(APP, 'package.json'), 'utf8')).dependencies).filter(
    (name) => existsSync(path.join(PACKAGES, name, 'android')) || name in linked,
  );
  for (const platform of PLATFORMS) {
    const unlinked = native.filter((name) => !linked[name]?.platforms[platform]);
    expectNone(`Not linked on ${platform}`, unlinked);
  }
  console.log(`autolinking: ${native.length} native libraries on both platforms`);
}

function checkCodegen(platform: Platform) {
  const folder = path.join(output, platform);
  reactNative('codegen', '--platform', platform, '--outputPath', folder);
  console.log(`${platform}: codegen wrote ${readdirSync(folder, { recursive: true }).length} files and folders`);
}

function checkBundle(platform: Platform) {
  const bundle = path.join(output, `${platform}.js`);
  const release = ['--entry-file', 'src/main.phone.ts', '--platform', platform, '--dev', 'false', '--minify', 'false'];
  reactNative('bundle', ...release, '--bundle-output', bundle, '--sourcemap-output', `${bundle}.map`);

  const sources: string[] = JSON.parse(readFileSync(`${bundle}.map`, 'utf8')).sources;
  const files = sources.map((source) => path.relative(ROOT, source).replaceAll(path.sep, '/'));
  const standIns = files.filter((file) => STAND_IN.test(file));
  expectNone(`The ${platform} release holds stand-ins`, standIns);

  run(HERMESC, ['-w', '-O', '-emit-binary', '-out', `${bundle}.hbc`, bundle]);
  const megabytes = (statSync(`${bundle}.hbc`).size / 1e6).toFixed(1);
  console.log(`${platform}: ${files.length} modules, none from dev/ or test/, ${megabytes} MB of Hermes bytecode`);
}

try {
  checkAutolinking();
  PLATFORMS.forEach(checkCodegen);
  PLATFORMS.forEach(checkBundle);
} catch (error) {
  if (!(error instanceof Error)) throw error;
  // Codegen explains its failures on standard output.
  console.error(error.message, 'stdout' in error ? error.stdout : '');
  process.exitCode = 1;
} finally {
  rmSync(output, { recursive: true });
}
