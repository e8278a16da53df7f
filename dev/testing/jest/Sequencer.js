import sequencerModule from '@jest/test-sequencer';

const getProjectName = (testFile) => testFile.context.config.displayName.name;

/**
 * On an empty cache, the first file of each phone project takes most of a minute to transform
 * React Native. Running the Node files meanwhile keeps other workers from repeating that work.
 */
export default class Sequencer extends sequencerModule.default {
  sort(testFiles) {
    const sortedFiles = super.sort(testFiles);
    const getProjectFiles = (name) => sortedFiles.filter((file) => getProjectName(file) === name);
    const firstFiles = ['android', 'ios'].flatMap((name) => getProjectFiles(name).slice(0, 1));
    return [...new Set([...firstFiles, ...getProjectFiles('node'), ...sortedFiles])];
  }
}
