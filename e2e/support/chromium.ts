import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

function chromiumPath(): string {
  const onPath = ['chromium', 'chromium-browser', 'google-chrome'].flatMap((name) =>
    (process.env.PATH ?? '').split(delimiter).map((folder) => join(folder, name)),
  );
  const path = process.env.CHROMIUM_PATH ?? onPath.find(existsSync);
  if (!path) throw new Error('The browser tests need Chromium on PATH, or its location in CHROMIUM_PATH.');
  return path;
}

export function launchOptions(): { executablePath: string; args: string[] } {
  return { executablePath: chromiumPath(), args: ['--disable-gpu', '--disable-quic'] };
}
