import { createHash } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { buildSync } from 'esbuild';

function bundle(entry: string): string {
  const { outputFiles } = buildSync({
    entryPoints: [path.join(__dirname, entry)],
    bundle: true,
    minify: true,
    target: ['es2021', 'ios15.1'],
    write: false,
  });
  return outputFiles.map(file => file.text).join('');
}

const script = bundle('main.ts');
const policy = [
  "default-src 'none'",
  `script-src 'sha256-${createHash('sha256').update(script).digest('base64')}'`,
  // xterm.js writes style sheets as it runs.
  "style-src 'unsafe-inline'",
  "base-uri 'none'",
  "form-action 'none'",
].join('; ');

const html = `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${policy}">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1, user-scalable=no">
<title>Terminal</title>
<style>${bundle('page.css')}</style>
</head>
<body><script>${script}</script></body>
</html>`;

const folder = path.join(__dirname, 'build');
mkdirSync(folder, { recursive: true });
writeFileSync(path.join(folder, 'page.json'), JSON.stringify({ html }));
