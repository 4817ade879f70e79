import { generateKeyPairSync, randomInt } from 'node:crypto';
import jsrsasign from 'jsrsasign';

const { x509, ocsp } = jsrsasign.KJUR.asn1;
// The library's published types lack this class.
const { OCSPResponse } = ocsp as typeof ocsp & {
  OCSPResponse: new (fields: object) => { getEncodedHex(): string };
};
const ALGORITHM = 'SHA256withECDSA';
const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

export const AUTHORITY = { extname: 'basicConstraints', critical: true, cA: true };

interface Identity {
  name: string;
  certificate: string;
  privateKey: string;
}

type Extension = { extname: string } & Record<string, unknown>;

/** As X.509 writes it: 20270107223000Z. */
function inYears(years: number): string {
  return new Date(Date.now() + years * YEAR_MS).toISOString().replace(/[-:T]|\.\d+/g, '');
}

/** A new key and its certificate. With no issuer, it signs itself. */
export function issue(commonName: string, issuer: Identity | null, ext: Extension[]): Identity {
  const name = `/CN=${commonName}`;
  const { publicKey, privateKey } = generateKeyPairSync('ec', {
    namedCurve: 'P-256',
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
  const certificate = new x509.Certificate({
    serial: { int: randomInt(1, 2 ** 31) },
    issuer: { str: issuer?.name ?? name },
    subject: { str: name },
    notbefore: inYears(-1),
    notafter: inYears(1),
    sbjpubkey: publicKey,
    ext,
    sigalg: ALGORITHM,
    cakey: issuer?.privateKey ?? privateKey,
  });
  return { name, certificate: certificate.getPEM(), privateKey };
}

/** The issuer's OCSP answer that it has not revoked the subject's certificate. */
export function vouchFor(subject: Identity, issuer: Identity): Buffer {
  const responder = issue('Local OCSP responder', issuer, [
    { extname: 'extKeyUsage', array: ['ocspSigning'] },
  ]);
  const certid = { alg: 'sha256', issuerCert: issuer.certificate, subjectCert: subject.certificate };
  const answer = new OCSPResponse({
    resstatus: 0,
    restype: 'ocspBasic',
    respid: { name: { str: responder.name } },
    prodat: inYears(0),
    array: [{ certid, status: { status: 'good' }, thisupdate: inYears(-1), nextupdate: inYears(1) }],
    sigalg: ALGORITHM,
    reskey: responder.privateKey,
    certs: [responder.certificate],
  });
  return Buffer.from(answer.getEncodedHex(), 'hex');
}
