import { createHash } from 'node:crypto';
import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import subsetFont from 'subset-font';

const APP_SOURCE = /^(?!node_modules|dist|testing|\.expo).*(?<!\.test)\.tsx?$/;

async function filesIn(folder: string, pattern: RegExp): Promise<string[]> {
  const names = await readdir(folder, { recursive: true });
  return names.filter((name) => pattern.test(name)).map((name) => join(folder, name));
}

/** Any quoted word of the app's source may be an icon's name. */
async function iconsNamed(): Promise<string> {
  const sources = await Promise.all(
    (await filesIn('mobile', APP_SOURCE)).map((file) => readFile(file, 'utf8')),
  );
  const words = new Set(sources.join().match(/(?<=['"])[a-z-]+(?=['"])/g));
  const named = Object.entries(glyphs).filter(([name]) => words.has(name));
  return String.fromCodePoint(...named.map(([, codePoint]) => codePoint));
}

/** Cuts the icon font of a browser build down to the icons that the app names, which is about one in fifteen. */
export async function trimIconFont(webFolder: string): Promise<void> {
  const [font] = await filesIn(webFolder, /Ionicons\.\w+\.ttf$/);
  if (!font) throw new Error('The web build has no icon font to trim');
  const trimmed = await subsetFont(await readFile(font), await iconsNamed(), { targetFormat: 'sfnt' });
  // Browsers keep a file for a year by its name, so another set of icons needs another name.
  const name = `Ionicons.${createHash('sha256').update(trimmed).digest('hex').slice(0, 32)}.ttf`;
  await rm(font);
  await writeFile(join(dirname(font), name), trimmed);
  for (const script of await filesIn(webFolder, /\.js$/)) {
    await writeFile(script, (await readFile(script, 'utf8')).replaceAll(basename(font), name));
  }
}
