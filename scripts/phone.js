import { spawn } from 'node:child_process';
import { EXPO_CLI, MOBILE } from './setup/expo.js';
import { ROOT, run } from './setup/run.js';

process.env.DEVELOPMENT_API_PORT = process.env.PORT || '3000';

// The keyboard stays with Expo; the server only prints, sign-in codes included.
const server = spawn(process.execPath, ['dist/cli.js', 'start'], {
  cwd: ROOT,
  env: { HOST: '0.0.0.0', ...process.env },
  stdio: ['ignore', 'inherit', 'inherit'],
});
process.on('exit', () => server.kill());

run(process.execPath, [EXPO_CLI, 'start', ...process.argv.slice(2)], {
  cwd: MOBILE,
  stdio: 'inherit',
  env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env },
});
