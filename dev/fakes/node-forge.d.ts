declare module 'node-forge/lib/md5' {
  interface MessageDigest {
    /** `bytes` holds one byte per character. */
    update: (bytes: string) => MessageDigest;
    digest: () => { toHex: () => string };
  }

  export function create(): MessageDigest;
}
