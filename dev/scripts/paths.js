import { fileURLToPath } from 'node:url';

/** Returns the absolute path of a path relative to the repository's root. */
export function resolveProjectPath(relativePath) {
  return fileURLToPath(new URL(`../../${relativePath}`, import.meta.url));
}
