import { readFileSync } from 'node:fs';
import path from 'node:path';

export function projectPath(file: string) {
  return path.join(__dirname, '../..', file);
}

export function readText(file: string) {
  return readFileSync(projectPath(file), 'utf8');
}

/** What the pattern's first group holds, for each match. */
export function captures(text: string, pattern: RegExp) {
  return [...text.matchAll(pattern)].map(match => match[1]);
}
