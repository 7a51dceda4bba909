import { fromBase64 } from '@exodus/bytes/base64.js';

// portrait.svg at 420 by 540, in base64 so that Node, Jest and Metro all load it in one way.
import encoded from './portraits.json';

export const JPEG_PORTRAIT: Uint8Array = fromBase64(encoded.jpeg);
export const JPEG_2000_PORTRAIT: Uint8Array = fromBase64(encoded.jpeg2000);
