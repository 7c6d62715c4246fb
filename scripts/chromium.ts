import { existsSync } from 'node:fs';
import path from 'node:path';
import { env } from 'node:process';
import type { LaunchOptions } from '@playwright/test';

function findChromium(): string {
  if (env.CHROMIUM_PATH) return env.CHROMIUM_PATH;
  const executablePath = String(env.PATH)
    .split(path.delimiter)
    .flatMap((directory) =>
      ['chromium', 'chromium-browser'].map((name) => path.join(directory, name)),
    )
    .find((candidate) => existsSync(candidate));
  if (!executablePath)
    throw new Error('No chromium executable on PATH; install it or set CHROMIUM_PATH');
  return executablePath;
}

export function getChromiumOptions(): LaunchOptions {
  return { executablePath: findChromium(), args: ['--disable-background-networking'] };
}
