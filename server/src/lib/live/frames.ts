import type { LiveMessage } from '@racetrack/domain';
import * as ws from 'ws';

/** Public in `ws`, but missing from its type declarations. */
const { Sender } = ws as unknown as { Sender: { frame(data: Buffer, options: object): Buffer[] } };
const WHOLE_TEXT_FRAME = { fin: true, opcode: 1 };

/** Messages as they go on the wire. Framed once, they cost each listener a single write. */
export function framesOf(messages: readonly LiveMessage[]): Buffer {
  return Buffer.concat(
    messages.flatMap((message) => Sender.frame(Buffer.from(JSON.stringify(message)), WHOLE_TEXT_FRAME)),
  );
}
