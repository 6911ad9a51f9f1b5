import { once } from 'node:events';
import { createRequire } from 'node:module';
import { Worker } from 'node:worker_threads';

/** jschardet runs in a thread that ends when idle, because its 60 MB of tables would otherwise stay for good. */
const THREAD = `
  const { parentPort, workerData } = require('node:worker_threads');
  const { detect, EncodingEra } = require(workerData).chardet;
  parentPort.on('message', (bytes) =>
    parentPort.postMessage(detect(bytes, { maxBytes: bytes.length || 1, encodingEra: EncodingEra.MODERN_WEB }).encoding));`;
const IDLE_MS = 5_000;

let thread: Worker | undefined;
let idle: NodeJS.Timeout | undefined;
let lastTurn: Promise<unknown> = Promise.resolve();

function endThread(): void {
  void thread?.terminate();
  thread = undefined;
}

async function ask(bytes: Buffer): Promise<string | null> {
  clearTimeout(idle);
  thread ??= new Worker(THREAD, {
    eval: true,
    execArgv: [],
    workerData: createRequire(import.meta.url).resolve('jschardet'),
  });
  thread.postMessage(bytes);
  const [name] = (await once(thread, 'message')) as [string | null];
  thread.unref();
  idle = setTimeout(endThread, IDLE_MS).unref();
  return name;
}

/** The name of the encoding, as iconv-lite knows it. */
export async function detectEncoding(bytes: Buffer): Promise<string> {
  const turn = lastTurn.then(() => ask(bytes));
  lastTurn = turn.catch(endThread);
  // It names none for text that begins as another format does, such as a title "BMW", and adds -SIG for a BOM.
  return ((await turn) ?? 'UTF-8').replace('-SIG', '');
}
