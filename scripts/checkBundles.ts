// Exports the production entry for iOS and Android, and checks what the bundles contain.
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { runExpoExport } from './expo';
import { exitWithMessage } from './serverEnvironment';

const OUTPUT_DIRECTORY = 'output/native';
const MAX_BUNDLE_BYTES = 5_000_000;
const TOOLING_MODULE_PATTERN = /^\/?(dev|test|e2e|benchmarks|scripts)\//;

function readJson<Content>(relativePath: string): Content {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

// Hermes ships no bytecode compiler for Linux on Arm.
const bytecodeArguments =
  process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
runExpoExport(
  ['--source-maps', '--output-dir', OUTPUT_DIRECTORY, ...bytecodeArguments],
  'https://api.example.com',
);

const { fileMetadata } = readJson<{ fileMetadata: Record<string, { bundle: string }> }>(
  'metadata.json',
);
for (const [platform, { bundle }] of Object.entries(fileMetadata)) {
  const { sources } = readJson<{ sources: string[] }>(`${bundle}.map`);
  const toolingModules = sources.filter((source) => TOOLING_MODULE_PATTERN.test(source));
  const { size } = statSync(path.join(OUTPUT_DIRECTORY, bundle));

  if (!sources.includes('/app/App.tsx'))
    exitWithMessage(
      `The ${platform} source map does not list /app/App.tsx, so its paths cannot be checked.`,
    );
  if (toolingModules.length > 0)
    exitWithMessage(
      `The ${platform} bundle contains development modules: ${toolingModules.join(', ')}`,
    );
  if (size > MAX_BUNDLE_BYTES)
    exitWithMessage(`The ${platform} bundle is too large: size=${size}, limit=${MAX_BUNDLE_BYTES}`);
  console.log(
    `${platform}: ${(size / 1e6).toFixed(2)} MB, ${sources.length} modules, none from development code`,
  );
}
