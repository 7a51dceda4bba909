import { TextDecoder } from 'node:util';

// Where it sees Buffer, @exodus/bytes takes TextDecoder to be Node's and asks it for UTF-16.
// Only jest-expo has Buffer together with Expo's decoder, which knows UTF-8 alone.
Object.assign(globalThis, { TextDecoder });
