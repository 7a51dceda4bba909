import { equalBytes } from '@noble/curves/utils.js';

import { type Certificate, readCertificates, valuesByOid } from './certificate';
import { ChipDataError, UnsupportedError } from '../ber/errors';
import { type BerNode, childrenOf, descend, expectTag, findChild, readBer } from '../ber/readBer';
import { constructedTag, TAG } from '../ber/tags';
import { readAlgorithm, readInteger, readOctets, readOid } from '../ber/values';
import { writeBer } from '../ber/writeBer';
import { readHash } from '../crypto/hashes';
import { readPublicKey } from '../crypto/publicKey';
import { type SignedMessage, verifySignature } from '../crypto/signature';

/** CMS SignedData (RFC 5652 §5), the envelope of security objects and master lists. */
export interface SignedData {
  contentType: string;
  content: Uint8Array;
  certificates: Certificate[];
  signer: Certificate;
  /** Where there are attributes, the signature covers them, and they cover the content. */
  attributes: Map<string, BerNode> | undefined;
  signed: Required<SignedMessage>;
}

export const CMS_OIDS = {
  signedData: '1.2.840.113549.1.7.2',
  contentType: '1.2.840.113549.1.9.3',
  messageDigest: '1.2.840.113549.1.9.4',
  signingTime: '1.2.840.113549.1.9.5',
};

// The issuer's name is not compared: it may be spelled in two ways, and the signature decides.
function isNamedBy(signerId: BerNode, { serialNumber, keyId }: Certificate): boolean {
  if (signerId.tag !== TAG.sequence) return !!keyId && equalBytes(keyId, signerId.value);
  return serialNumber === readInteger(descend(signerId, TAG.integer));
}

function readSignerInfo(
  signerInfo: BerNode,
  certificates: Certificate[],
  content: Uint8Array,
): Pick<SignedData, 'signer' | 'attributes' | 'signed'> {
  const attributes = findChild(signerInfo, constructedTag(0));
  const [, signerId, hash, ...rest] = childrenOf(signerInfo, attributes ? 6 : 5);
  const [algorithm, signature] = attributes ? rest.slice(1) : rest;

  const signer = certificates.find((certificate) => isNamedBy(signerId, certificate));
  if (!signer) throw new UnsupportedError("The signer's certificate is not included.");
  return {
    signer,
    attributes: attributes && valuesByOid(childrenOf(attributes)),
    signed: {
      // Attributes are signed under the tag of a set, and not the one that they travel with (§5.4).
      message: attributes ? writeBer(TAG.set, attributes.value) : content,
      algorithm: readAlgorithm(algorithm),
      signature: readOctets(signature),
      signerHash: readHash(hash),
    },
  };
}

export function readSignedData(bytes: Uint8Array): SignedData {
  const [type, wrapper] = childrenOf(expectTag(readBer(bytes), TAG.sequence), 2);
  if (readOid(type) !== CMS_OIDS.signedData) throw new ChipDataError('The data is not signed.');
  const body = descend(wrapper, TAG.sequence);
  const [, , encapsulated, ...rest] = childrenOf(body, 4);

  const [contentType, contentWrapper] = childrenOf(encapsulated, 2);
  const content = readOctets(readBer(contentWrapper.value));
  const included = findChild(body, constructedTag(0));
  const certificates = readCertificates(
    included ? childrenOf(included).map(({ encoded }) => encoded) : [],
  );
  const signerInfo = descend(expectTag(rest.at(-1), TAG.set), TAG.sequence);
  return {
    contentType: readOid(contentType),
    content,
    certificates,
    ...readSignerInfo(signerInfo, certificates, content),
  };
}

export function findAttribute({ attributes }: SignedData, oid: string): BerNode | undefined {
  const values = attributes?.get(oid);
  return values && readBer(values.value);
}

function attributesCoverContent(signedData: SignedData): boolean {
  const digest = findAttribute(signedData, CMS_OIDS.messageDigest);
  const type = findAttribute(signedData, CMS_OIDS.contentType);
  if (!digest || (type && readOid(type) !== signedData.contentType)) return false;
  return equalBytes(readOctets(digest), signedData.signed.signerHash.digest(signedData.content));
}

/** Whether the included signer signed this content. It says nothing of who the signer is. */
export function signatureHolds(signedData: SignedData): boolean {
  if (signedData.attributes && !attributesCoverContent(signedData)) return false;
  return verifySignature(readPublicKey(signedData.signer.publicKeyInfo), signedData.signed);
}
