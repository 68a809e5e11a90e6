import { spawn } from 'node:child_process';
import { once } from 'node:events';

const runningProcesses = [];

afterEach(() => {
  for (const child of runningProcesses.splice(0)) child.kill('SIGKILL');
});

/** Runs a server entry point on a free loopback port, with no variable inherited. */
export function spawnServer(nodeArguments, { environment, workingDirectory } = {}) {
  const child = spawn(process.execPath, nodeArguments, {
    env: { HOST: '127.0.0.1', PORT: '0', ...environment },
    cwd: workingDirectory,
  });
  runningProcesses.push(child);

  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (chunk) => (output += chunk));
  }
  const exited = once(child, 'close').then(([exitCode]) => ({ exitCode, output }));

  async function waitForOutput(pattern) {
    while (!pattern.test(output)) {
      if (child.stdout.closed) throw new Error(`process exited before ${pattern}:\n${output}`);
      await Promise.race([once(child.stdout, 'data'), exited]);
    }
    return pattern.exec(output);
  }

  async function waitForUrl() {
    const [, url] = await waitForOutput(/listening at (http:[^"]+)"/);
    return url;
  }

  return { child, exited, waitForOutput, waitForUrl, getOutput: () => output };
}
