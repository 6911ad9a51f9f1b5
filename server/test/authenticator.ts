import { createHash, generateKeyPairSync, randomBytes, sign } from 'node:crypto';
import { isoCBOR } from '@simplewebauthn/server/helpers';

const FLAGS = { present: 0x01, verified: 0x04, hasCredential: 0x40 };

const digest = (content: string | Buffer) => createHash('sha256').update(content).digest();
const encoded = (bytes: Uint8Array) => Buffer.from(bytes).toString('base64url');

/** A passkey in software, with a real ES256 key. */
export function createAuthenticator(site: string) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const rawId = randomBytes(16);
  const common = {
    id: encoded(rawId),
    rawId: encoded(rawId),
    type: 'public-key',
    clientExtensionResults: {},
  };
  let counter = 2 ** 31;

  function authenticatorData(flags: number) {
    const count = Buffer.alloc(4);
    count.writeUInt32BE(++counter);
    return Buffer.concat([digest(new URL(site).hostname), Buffer.of(flags), count]);
  }

  return {
    create({ challenge }: { challenge: string }, origin = site) {
      const { x = '', y = '' } = publicKey.export({ format: 'jwk' });
      const point = (coordinate: string) => new Uint8Array(Buffer.from(coordinate, 'base64url'));
      const key = new Map<number, number | Uint8Array>([
        [1, 2],
        [3, -7],
        [-1, 1],
        [-2, point(x)],
        [-3, point(y)],
      ]);
      const authData = Buffer.concat([
        authenticatorData(FLAGS.present | FLAGS.verified | FLAGS.hasCredential),
        Buffer.alloc(16),
        Buffer.of(0, rawId.length),
        rawId,
        isoCBOR.encode(key),
      ]);
      const attestation = new Map<string, any>([
        ['fmt', 'none'],
        ['attStmt', new Map()],
        ['authData', new Uint8Array(authData)],
      ]);
      const clientDataJSON = encoded(
        Buffer.from(JSON.stringify({ type: 'webauthn.create', challenge, origin })),
      );
      return {
        ...common,
        response: { clientDataJSON, attestationObject: encoded(isoCBOR.encode(attestation)) },
      };
    },

    get({ challenge }: { challenge: string }, { origin = site, verified = true } = {}) {
      const clientData = Buffer.from(JSON.stringify({ type: 'webauthn.get', challenge, origin }));
      const data = authenticatorData(FLAGS.present | (verified ? FLAGS.verified : 0));
      const signature = encoded(sign('sha256', Buffer.concat([data, digest(clientData)]), privateKey));
      return {
        ...common,
        response: { clientDataJSON: encoded(clientData), authenticatorData: encoded(data), signature },
      };
    },
  };
}
