import { execFileSync } from 'node:child_process';
import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createTemporaryDirectory } from '@tableside/test';
import { SignJWT, type JWTPayload } from 'jose';

export interface AppleSigner {
  rootCertificate: Buffer;
  signPayload(payload: JWTPayload): Promise<string>;
}

/** Generates a certificate chain with the extensions that Apple's library requires. */
export function createAppleSigner(): AppleSigner {
  const directory = createTemporaryDirectory();
  const readFile = (name: string): Buffer => readFileSync(path.join(directory, name));

  function createCertificate(name: string, issuer?: { name: string; extensionId: string }): Buffer {
    const issuerOptions = issuer
      ? ` -CA ${issuer.name}.pem -CAkey ${issuer.name}.key -addext ${issuer.extensionId}=ASN1:NULL`
      : '';
    const command =
      'req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -noenc' +
      ` -subj /CN=${name} -keyout ${name}.key -out ${name}.pem${issuerOptions}`;
    execFileSync('openssl', command.split(' '), { cwd: directory, stdio: 'pipe' });
    return new X509Certificate(readFile(`${name}.pem`)).raw;
  }

  const root = createCertificate('root');
  const intermediate = createCertificate('intermediate', {
    name: 'root',
    extensionId: '1.2.840.113635.100.6.2.1',
  });
  const leaf = createCertificate('leaf', {
    name: 'intermediate',
    extensionId: '1.2.840.113635.100.6.11.1',
  });
  const x5c = [leaf, intermediate, root].map((certificate) => certificate.toString('base64'));
  const leafKey = createPrivateKey(readFile('leaf.key'));

  return {
    rootCertificate: root,
    signPayload: (payload) =>
      new SignJWT({ signedDate: Date.now(), ...payload })
        .setProtectedHeader({ alg: 'ES256', x5c })
        .sign(leafKey),
  };
}
