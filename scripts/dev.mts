// Starts the server's dev entry, then the app's. When either one ends, the other is stopped.
import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createRequire } from 'node:module';
import { createInterface } from 'node:readline';

const SERVER_READY_LINE = /^Gatefold server ready at http:\/\/localhost:(\d+)/;

const INSTRUCTIONS = `
Open Gatefold
  On the desktop: press w, or open the web address shown below (usually http://localhost:8081).
  On a phone:     install a development build once, with "npx expo run:ios --device --no-bundler"
                  or "npx expo run:android --device --no-bundler". Then join this computer's
                  network and scan the QR code below. Expo Go cannot run the app.
No record at hand? Tap the flask on the app's right edge and choose a track.
Ctrl-C stops the app and the server.
`;

const require = createRequire(import.meta.url);
const children: ChildProcess[] = [];
let isStopping = false;

function stopChildren(): void {
  isStopping = true;
  for (const child of children) child.kill('SIGTERM');
}

function superviseChild(child: ChildProcess): void {
  children.push(child);
  void once(child, 'exit').then(([exitCode]) => {
    if (!isStopping) process.exitCode = exitCode ?? 1;
    stopChildren();
  });
}

function startApp(serverPort: string): void {
  console.log(INSTRUCTIONS);
  const expoArguments = ['start', 'dev', '--dev-client', ...process.argv.slice(2)];
  // Expo gets the terminal, for its QR code and key commands.
  superviseChild(
    spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
      stdio: 'inherit',
      env: { ...process.env, EXPO_PUBLIC_API_PORT: serverPort },
    }),
  );
}

function startServer(): void {
  const server = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
    cwd: 'server',
    stdio: ['ignore', 'pipe', 'inherit'],
    env: { LOG_LEVEL: 'warn', ...process.env },
  });
  superviseChild(server);

  createInterface({ input: server.stdout }).on('line', (line) => {
    console.log(line);
    const serverPort = SERVER_READY_LINE.exec(line)?.[1];
    if (serverPort && !isStopping) startApp(serverPort);
  });
}

if (!existsSync('server/node_modules/express')) {
  console.error("The server's packages are missing. Run `npm ci --prefix server` first.");
  process.exit(1);
}

process.on('SIGINT', stopChildren);
process.on('SIGTERM', stopChildren);
startServer();
