// Exports the production bundles and fails if one is too large or contains code that must not ship.
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import * as z from 'zod';

import { sumBy } from '@/core/collections';

const MAX_EXPORT_BYTES = 8_400_000;
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|server|tests)\//;

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function checkBundle(platform: 'android' | 'ios'): void {
  const outputDirectory = `dist/${platform}`;
  execSync(`npx expo export --platform ${platform} --source-maps --output-dir ${outputDirectory}`);

  const filePaths = readdirSync(outputDirectory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name));
  const sources = filePaths
    .filter((filePath) => filePath.endsWith('.map'))
    .flatMap(
      (filePath) => sourceMapSchema.parse(JSON.parse(readFileSync(filePath, 'utf8'))).sources,
    );
  const exportBytes = sumBy(
    filePaths.filter((filePath) => !filePath.endsWith('.map')),
    (filePath) => statSync(filePath).size,
  );
  console.log(`${platform}: ${sources.length} modules, ${(exportBytes / 1e6).toFixed(2)} MB`);

  if (!sources.includes('/src/App.tsx')) {
    throw new Error(
      `The ${platform} source map lacks /src/App.tsx, so its paths cannot be checked`,
    );
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}`);
  }
  if (exportBytes > MAX_EXPORT_BYTES) {
    throw new Error(
      `The ${platform} export must be at most ${MAX_EXPORT_BYTES} bytes, received ${exportBytes}`,
    );
  }
}

checkBundle('android');
checkBundle('ios');
