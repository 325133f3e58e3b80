/** Runs `main(addCleanup)`, and then each cleanup function, whether it ends, throws or is interrupted. */
export async function runScript(main) {
  const cleanups = [];
  const whenInterrupted = new Promise((resolve) => {
    ['SIGINT', 'SIGTERM', 'SIGHUP'].forEach((signal) => process.on(signal, () => resolve(130)));
  });
  const whenFinished = main((cleanup) => cleanups.push(cleanup)).then(
    () => 0,
    (error) => {
      console.error(error.message);
      return 1;
    },
  );

  const exitCode = await Promise.race([whenInterrupted, whenFinished]);
  await Promise.allSettled(cleanups.map(async (cleanup) => cleanup()));
  process.exit(exitCode);
}
