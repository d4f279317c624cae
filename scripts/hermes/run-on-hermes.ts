import { transformSync } from '@babel/core';
import { buildSync } from 'esbuild';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

const BINARIES: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermes',
  linux: 'linux64-bin/hermes',
  win32: 'win64-bin/hermes.exe',
};

function hermesPath(): string {
  const binary = BINARIES[process.platform];
  if (!binary) throw new Error(`hermes-engine-cli has no build for ${process.platform}.`);
  return join(dirname(require.resolve('hermes-engine-cli/package.json')), binary);
}

/** One script with all that `entry` imports, lowered to the syntax that Hermes 0.12 has. */
export function bundleForHermes(entry: string): string {
  const { outputFiles } = buildSync({
    entryPoints: [entry],
    bundle: true,
    write: false,
    target: 'es2019',
    // One of the benchmark's peers names these, on a path that it does not take.
    external: ['fs', 'child_process'],
  });
  const lowered = transformSync(outputFiles[0]?.text ?? '', {
    babelrc: false,
    configFile: false,
    compact: false,
    plugins: ['classes', 'block-scoping', 'async-to-generator'].map((name) =>
      require.resolve(`@babel/plugin-transform-${name}`),
    ),
  });
  if (!lowered?.code) throw new Error(`${entry} did not compile.`);
  return lowered.code;
}

/** Runs a bundle and returns what it printed. Hermes reads no files, so `input` goes into the script. */
export function runOnHermes(bundle: string, input: unknown, timeoutMs?: number): string {
  const folder = mkdtempSync(join(tmpdir(), 'hermes-'));
  try {
    const script = join(folder, 'script.js');
    writeFileSync(script, `var INPUT_JSON = ${JSON.stringify(JSON.stringify(input))};\n${bundle}`);
    const options = { encoding: 'utf8', stdio: 'pipe', maxBuffer: 2 ** 30, timeout: timeoutMs } as const;
    return execFileSync(hermesPath(), ['-O', '-w', script], options);
  } finally {
    rmSync(folder, { recursive: true });
  }
}
