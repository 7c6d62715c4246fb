import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Gives each test of the file its own directory. Returns a function that resolves paths in it. */
export function setUpTemporaryDirectory() {
  let directory: string;
  beforeEach(() => {
    directory = mkdtempSync(path.join(tmpdir(), 'shellbook-'));
  });
  afterEach(() => rmSync(directory, { recursive: true }));
  return (fileName = '') => path.join(directory, fileName);
}
