import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

export const ANDROID_RESOURCES = 'app/src/main/res';

/** The path, from the project root, of an image that `npm run icons` generates. */
export function getAssetPath(fileName: string): string {
  return `./assets/generated/${fileName}`;
}

export function readAsset(projectRoot: string, fileName: string): Buffer {
  return readFileSync(path.join(projectRoot, getAssetPath(fileName)));
}

/** `files` maps a path under `directory` to its content. Missing directories are created. */
export function writeFiles(directory: string, files: Record<string, string | Buffer>): void {
  for (const [relativePath, content] of Object.entries(files)) {
    const filePath = path.join(directory, relativePath);
    mkdirSync(path.dirname(filePath), { recursive: true });
    writeFileSync(filePath, content);
  }
}
