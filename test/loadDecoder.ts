import { TextDecoder as NodeTextDecoder } from 'node:util';

// Where @exodus/bytes finds Node's Buffer, it expects Node's TextDecoder as it loads. jest-expo has
// that Buffer beside Expo's UTF-8-only decoder. A phone has no Buffer, so it never meets this.
const { TextDecoder } = globalThis;
Object.assign(globalThis, { TextDecoder: NodeTextDecoder });
require('@exodus/bytes/encoding-lite.js');
Object.assign(globalThis, { TextDecoder });
