import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { resolve } from 'node:path';
import { createInterface } from 'node:readline';
import { execa } from 'execa';
import type { TestStorage } from './testStorage';

const REPOSITORY_ROOT = resolve(import.meta.dirname, '../..');
const PINO_ERROR_PREFIX = '{"level":50';

type ServerStorage = Pick<TestStorage, 'databaseUrl' | 'mediaDirectory'>;

/** Runs the production entry point in a child process. Several can share one `storage`. */
export async function startServerProcess(
  storage: ServerStorage,
  settings: Record<string, string> = {},
  nodeArguments = ['--import', 'tsx', 'server/src/main.ts'],
) {
  const child = spawn(process.execPath, nodeArguments, {
    cwd: REPOSITORY_ROOT,
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      DATABASE_URL: storage.databaseUrl,
      MEDIA_DIR: storage.mediaDirectory,
      PUBLIC_URL: 'http://swardline.test',
      // A test that sends mail passes the address of its own SMTP server.
      SMTP_URL: 'smtp://mail.invalid',
      MAIL_FROM: 'swardline@example.com',
      HOST: '127.0.0.1',
      PORT: '0',
      ...settings,
    },
  });
  const exit = once(child, 'exit');

  const url = await new Promise<string>((resolveUrl, reject) => {
    child.on('exit', (code) =>
      reject(new Error(`The server exited with code ${code} before listening`)),
    );
    createInterface(child.stdout).on('line', (line) => {
      const address = line.match(/Server listening at (http:[^"]+)/)?.[1];
      if (address) {
        resolveUrl(address);
      } else if (line.startsWith(PINO_ERROR_PREFIX)) {
        console.error(line);
      }
    });
  });

  /** Resolves to the exit code. */
  async function stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
    child.kill(signal);
    const [exitCode] = await exit;
    return exitCode;
  }

  return { url, pid: child.pid, stop };
}

/** Builds the server's bundle and runs it as `npm start` does, without a TypeScript loader. */
export async function startBuiltServer(storage: ServerStorage) {
  await execa('npm', ['run', 'build', '--workspace', 'server'], { cwd: REPOSITORY_ROOT });
  return startServerProcess(storage, {}, ['server/dist/main.js']);
}
