/** Starts the catalog server and Metro. One Ctrl-C stops both. */
import { spawn, spawnSync, type ChildProcess } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { FLASK_ARGUMENTS } from './flask-arguments';

const METRO_PORT = process.env.METRO_PORT ?? '8081';
const SERVER_PORT = String(Number(METRO_PORT) + 1);

/** Returns the reason that the server cannot start, or `null` once its database is ready. */
function prepareServer(): string | null {
  if (spawnSync('poetry', ['-C', 'server', 'run', 'python', '-c', 'import flask, psycopg']).status !== 0) {
    return 'Run "poetry -C server install" (Poetry 2 or later).';
  }
  const { status, stderr } = spawnSync('poetry', [...FLASK_ARGUMENTS, 'prepare-database'], { encoding: 'utf8' });
  return status === 0 ? null : (stderr.trim().split('\n').at(-1) ?? '');
}

function startServer(): ChildProcess | null {
  const failureReason = prepareServer();
  if (failureReason !== null) {
    console.log(`Starting without the routine server. ${failureReason}`);
    return null;
  }
  return spawn('poetry', [...FLASK_ARGUMENTS, 'run', '--host', '0.0.0.0', '--port', SERVER_PORT], {
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}

function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flatMap((entries) => entries ?? []);
  return addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address ?? 'localhost';
}

const server = startServer();
console.log(
  `Browser: http://localhost:${METRO_PORT}\nPhone (development build): http://${findLanAddress()}:${METRO_PORT}`,
);

const metro = spawn(
  process.execPath,
  [require.resolve('expo/bin/cli'), 'start', 'dev', '--dev-client', '--port', METRO_PORT],
  {
    stdio: 'inherit',
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env },
  },
);

metro.on('exit', (exitCode) => {
  server?.kill();
  process.exitCode = exitCode ?? 0;
});
process.on('SIGINT', () => metro.kill('SIGINT'));
process.on('SIGTERM', () => metro.kill('SIGTERM'));
