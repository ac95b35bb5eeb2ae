import { spawn } from 'node:child_process';
import { setTimeout } from 'node:timers/promises';

// Not Metro's default port, so that `npm run dev` can run at the same time.
const PORT = '8089';
const STARTUP_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 500;

export interface DevServer {
  url: string;
  stopServer?: () => void;
}

function isResponding(url: string): Promise<boolean> {
  return fetch(`${url}/status`).then(
    (response) => response.ok,
    () => false,
  );
}

export async function startDevServer(): Promise<DevServer> {
  const url = `http://localhost:${PORT}`;
  const serverProcess = spawn('expo', ['start', 'dev', '--go', '--localhost', '--port', PORT], {
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });

  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (!(await isResponding(url))) {
    if (serverProcess.exitCode !== null || Date.now() > deadline) {
      serverProcess.kill();
      throw new Error(`the dev server did not start at ${url}`);
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
  return { url, stopServer: () => serverProcess.kill() };
}
