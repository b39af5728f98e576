import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

export type Platform = 'ios' | 'android';

interface Bundle {
  modulePaths: string[];
  sizeBytes: number;
}

export const PLATFORMS: Platform[] = ['ios', 'android'];
export const APP_DIRECTORY = path.resolve('apps/mobile');
/** The Hermes compiler on npm has no build for Linux on Arm. */
export const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';

export function runCommand(command: string, commandArguments: string[], cwd = APP_DIRECTORY): string {
  const env = {
    ...process.env,
    CI: '1',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_PUBLIC_API_URL: 'https://api.example.com',
  };
  return execFileSync(command, commandArguments, { cwd, env, encoding: 'utf8', maxBuffer: Infinity });
}

/** Builds the release bundle: Hermes bytecode, or JavaScript without `HAS_HERMES_COMPILER`. */
export function exportBundle(platform: Platform): Bundle {
  const outputDirectory = path.join(APP_DIRECTORY, '.cache/native-build', platform);
  runCommand('npx', [
    'expo',
    'export',
    '--platform',
    platform,
    '--source-maps',
    '--output-dir',
    outputDirectory,
    ...(HAS_HERMES_COMPILER ? [] : ['--no-bytecode']),
  ]);

  const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
  const sourceMapName = readdirSync(bundleDirectory).find((name) => name.endsWith('.map'));
  assert(sourceMapName, `${bundleDirectory} has no source map`);
  const { sources } = JSON.parse(readFileSync(path.join(bundleDirectory, sourceMapName), 'utf8')) as {
    sources: string[];
  };
  const { size } = statSync(path.join(bundleDirectory, path.parse(sourceMapName).name));
  return { modulePaths: sources, sizeBytes: size };
}
