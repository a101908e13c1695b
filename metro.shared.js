const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withUniwindConfig } = require('uniwind/metro');

const escapeRegExp = (text) => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');

// Uniwind resolves its paths against the working directory, not the project root.
const toWorkingDirectoryPath = (file) => path.relative(process.cwd(), path.join(__dirname, file));

/** The Metro configuration of the production entry and of both development entries. */
exports.createMetroConfig = (projectRoot) => {
  const config = getDefaultConfig(projectRoot);
  const serverDirectory = path.join(__dirname, 'server', path.sep);
  config.watchFolders = [__dirname];
  config.resolver.nodeModulesPaths = [path.join(__dirname, 'node_modules')];
  config.resolver.blockList = [
    config.resolver.blockList,
    new RegExp(`^${escapeRegExp(serverDirectory)}`),
  ].flat();
  return withUniwindConfig(config, {
    cssEntryFile: toWorkingDirectoryPath('global.css'),
    dtsFile: toWorkingDirectoryPath('src/uniwind-types.d.ts'),
  });
};
