import { spawn, type ChildProcess } from 'node:child_process';
import { createRequire } from 'node:module';

/** jschardet runs in a process that ends when idle. In the server's own, or a thread of it, 60 MB would stay for good. */
const DETECTOR = `
  const { detect, EncodingEra } = require(process.argv[1]).chardet;
  process.on('message', (bytes) =>
    process.send(detect(bytes, { maxBytes: bytes.length || 1, encodingEra: EncodingEra.MODERN_WEB })));`;
const IDLE_MS = 2_000;

let detector: ChildProcess | undefined;
let idle: NodeJS.Timeout | undefined;
let lastTurn: Promise<unknown> = Promise.resolve();

function endDetector(): void {
  detector?.kill();
  detector = undefined;
}

function ask(bytes: Buffer): Promise<{ encoding: string | null }> {
  clearTimeout(idle);
  const child = (detector ??= spawn(
    process.execPath,
    ['-e', DETECTOR, createRequire(import.meta.url).resolve('jschardet')],
    {
      stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
      serialization: 'advanced',
    },
  ));
  return new Promise((resolve, reject) => {
    child.removeAllListeners('exit').removeAllListeners('error').on('error', reject).once('message', resolve);
    child.once('exit', () => reject(new Error('The encoding detector ended without an answer.'))).send(bytes);
  });
}

/** The name of the encoding, as iconv-lite knows it. */
export async function detectEncoding(bytes: Buffer): Promise<string> {
  const turn = lastTurn.then(() => ask(bytes));
  lastTurn = turn.then(() => (idle = setTimeout(endDetector, IDLE_MS)), endDetector);
  // It names none for text that begins as another format does, such as a title "BMW", and adds -SIG for a BOM.
  return ((await turn).encoding ?? 'UTF-8').replace('-SIG', '');
}
