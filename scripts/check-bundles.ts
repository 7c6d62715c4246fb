// Fails when the output of `npm run build:bundles` contains development code.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const FORBIDDEN_SOURCE = /^\/?(dev|test|scripts|benchmark)\//;

for (const platform of ['ios', 'android']) {
  const directory = `dist/_expo/static/js/${platform}`;
  const sourceMapName = readdirSync(directory).find((name) => name.endsWith('.hbc.map'));
  if (!sourceMapName) throw new Error(`No Hermes source map in ${directory}`);
  const { sources } = JSON.parse(readFileSync(path.join(directory, sourceMapName), 'utf8')) as {
    sources: string[];
  };
  if (!sources.includes('/app/app.tsx'))
    throw new Error(`Expected /app/app.tsx among the sources of ${sourceMapName}`);

  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
  if (forbiddenSources.length > 0)
    throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}`);
  console.log(`${platform}: ${sources.length} modules, none from development directories`);
}
