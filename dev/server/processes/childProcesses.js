import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import { ROOT_DIRECTORY } from '../environment.js';

const STOP_TIMEOUT_MS = 20_000;
const RETAINED_LINE_COUNT = 40;

/**
 * Starts a server process. `whenReady` resolves when it prints `readyPattern`, and rejects with its last output if
 * it exits first. It has its own process group, so that Ctrl-C reaches it once, through `stopProcess`.
 */
export function startServerProcess(command, commandArguments, { variables, readyPattern, onLine }) {
  const child = spawn(command, commandArguments, {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...variables },
    detached: true,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const whenExited = once(child, 'exit');
  let recentLines = [];

  const whenReady = new Promise((resolve, reject) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', (line) => {
        recentLines = [...recentLines.slice(-RETAINED_LINE_COUNT), line];
        onLine?.(line);
        if (readyPattern.test(line)) {
          resolve();
        }
      });
    }
    whenExited.then(
      ([exitCode]) => reject(new Error(`${command} exited with code ${exitCode}:\n${recentLines.join('\n')}`)),
      reject,
    );
  });

  async function stopProcess() {
    if (child.exitCode === null && child.signalCode === null) {
      child.kill('SIGINT');
      const timer = setTimeout(() => process.kill(-child.pid, 'SIGKILL'), STOP_TIMEOUT_MS);
      await whenExited;
      clearTimeout(timer);
    }
  }

  return { whenReady, stopProcess };
}

/** Runs a command with this process's terminal, and rejects unless it exits with code 0. */
export async function runCommand(command, commandArguments, variables) {
  const child = spawn(command, commandArguments, {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...variables },
    stdio: 'inherit',
  });
  process.once('exit', () => child.kill());
  const [exitCode] = await once(child, 'exit');
  if (exitCode !== 0) {
    throw new Error(`${command} exited with code ${exitCode}`);
  }
}
