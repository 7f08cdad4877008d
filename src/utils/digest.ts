/** SHA-256. The caller supplies the platform's native one: in JavaScript it is too slow without a JIT. */
export type Sha256 = (bytes: Uint8Array<ArrayBuffer>) => Promise<Uint8Array>;
