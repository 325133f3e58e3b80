/** The `files` service in memory. */
export function createFakeFiles() {
  const bytesByPath = new Map();
  return {
    bytesByPath,
    readFile: async (path) => bytesByPath.get(path) ?? null,
    writeFile: async (path, bytes) => void bytesByPath.set(path, bytes),
    deleteFile: async (path) => void bytesByPath.delete(path),
    async deleteDirectory(directory) {
      [...bytesByPath.keys()]
        .filter((path) => path.startsWith(`${directory}/`))
        .forEach((path) => bytesByPath.delete(path));
    },
  };
}
