import { readdir } from 'node:fs/promises';

const SCENES_URL = new URL('scenes/', import.meta.url);

/** Returns the functions exported in scenes/ whose `<file name> <function name>` matches the pattern. */
export async function loadScenes(pattern) {
  const scenes = [];
  for (const fileName of await readdir(SCENES_URL)) {
    const fileScenes = Object.values(await import(new URL(fileName, SCENES_URL)));
    scenes.push(...fileScenes.filter((scene) => pattern.test(`${fileName} ${scene.name}`)));
  }
  return scenes;
}
