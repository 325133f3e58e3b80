/**
 * Loads a module, by its path from the repository root, with Node's own loader. Server code then runs as it does
 * when deployed, outside Jest's transforms and the React Native preset's resolver.
 */
export const requireNative = process.getBuiltinModule('node:module').createRequire(`${process.cwd()}/package.json`);
