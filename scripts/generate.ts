// Writes the generated files or, with --check, fails if one of them is stale.
import { readFileSync, writeFileSync } from 'node:fs';

import { buildSync } from 'esbuild';
import generateTypes, { astToString, COMMENT_HEADER } from 'openapi-typescript';

import { exitWithMessage, runPythonModule } from './serverEnvironment';

const PAGE_DIRECTORY = 'lib/services/player/page';
const PAGE_SCRIPT_TAG = /<script src="main\.ts"><\/script>/;
const HOST_SCRIPT_TAG = /<script src="https:.*?<\/script>/s;

function inlineScript(html: string, scriptTag: RegExp, entryPath: string): string {
  const { outputFiles } = buildSync({
    entryPoints: [entryPath],
    bundle: true,
    minify: true,
    target: 'es2017',
    write: false,
  });
  const notice = `<!-- Generated from ${entryPath} by "npm run generate". -->`;
  return html.replace(scriptTag, () => `${notice}\n<script>${outputFiles[0]?.text}</script>`);
}

async function buildGeneratedFiles(): Promise<Record<string, string>> {
  const openApiDocument = runPythonModule(['dev.print_openapi']);
  const template = readFileSync(`${PAGE_DIRECTORY}/template.html`, 'utf8');
  const playerPage = inlineScript(template, PAGE_SCRIPT_TAG, `${PAGE_DIRECTORY}/main.ts`);
  return {
    'server/openapi.json': openApiDocument,
    'lib/api/schema.d.ts': COMMENT_HEADER + astToString(await generateTypes(openApiDocument)),
    'assets/player.html': playerPage,
    'dev/player/fakePlayer.html': inlineScript(
      playerPage,
      HOST_SCRIPT_TAG,
      'dev/player/page/fakeIframeApi.ts',
    ),
  };
}

async function generateFiles(isCheckOnly: boolean): Promise<void> {
  for (const [filePath, content] of Object.entries(await buildGeneratedFiles())) {
    if (!isCheckOnly) writeFileSync(filePath, content);
    else if (readFileSync(filePath, 'utf8') !== content) {
      exitWithMessage(`${filePath} is stale. Run: npm run generate`);
    }
  }
}

void generateFiles(process.argv.includes('--check'));
