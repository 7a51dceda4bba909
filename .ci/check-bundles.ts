// Exports the release bundles, checks what went into them and prints their sizes.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, it } from 'node:test';

const PLATFORMS = ['ios', 'android'];
const NOT_FOR_RELEASE = /^\/(dev|test|server|bench)\/|^\/src\/.*\.test\.tsx?$/;
// Hermes has no compiler for Linux on Arm.
const HAS_HERMESC = process.platform !== 'linux' || process.arch === 'x64';

const output = mkdtempSync(path.join(tmpdir(), 'stampfold-export-'));

function bundleFile(platform: string): string {
  const { fileMetadata } = JSON.parse(readFileSync(path.join(output, 'metadata.json'), 'utf8'));
  return path.join(output, fileMetadata[platform].bundle);
}

/** As paths from the repository's root, such as /src/root/start.tsx. */
function sourcesOf(platform: string): string[] {
  return JSON.parse(readFileSync(`${bundleFile(platform)}.map`, 'utf8')).sources;
}

function loadsWatchModule(platform: string): boolean {
  return sourcesOf(platform).some((source) => source.includes('NativeWatchConnectivity'));
}

describe('expo export', () => {
  before(() => {
    const platforms = PLATFORMS.flatMap((platform) => ['--platform', platform]);
    const options = ['--source-maps', '--output-dir', output];
    if (!HAS_HERMESC) options.push('--no-bytecode');
    execFileSync('npx', ['expo', 'export', ...platforms, ...options], {
      cwd: path.resolve(__dirname, '..'),
      stdio: ['ignore', 'ignore', 'inherit'],
    });

    for (const platform of PLATFORMS) {
      const megabytes = statSync(bundleFile(platform)).size / 1e6;
      console.log(
        `${platform}: ${megabytes.toFixed(2)} MB of ${HAS_HERMESC ? 'Hermes bytecode' : 'JavaScript'}`,
      );
    }
  });
  after(() => rmSync(output, { recursive: true }));

  for (const platform of PLATFORMS) {
    it(`compiles the ${platform} bundle with hermesc`, { skip: !HAS_HERMESC }, () => {
      assert.equal(path.extname(bundleFile(platform)), '.hbc');
    });

    it(`bundles the app for ${platform}, and nothing from dev/, test/ or server/`, () => {
      const sources = sourcesOf(platform);
      const strays = sources.filter((source) => NOT_FOR_RELEASE.test(source));

      assert.ok(sources.includes('/src/root/start.tsx'));
      assert.deepEqual(strays, []);
    });
  }

  // It throws as it loads where its native half is missing, which would stop the app from starting.
  it('loads the watch’s native module on iOS alone', () => {
    assert.deepEqual(PLATFORMS.filter(loadsWatchModule), ['ios']);
  });
});
