declare module 'des.js' {
  interface CipherOptions {
    type: 'encrypt' | 'decrypt';
    key: Uint8Array;
    iv?: Uint8Array;
    padding?: boolean;
  }

  interface CipherClass {
    create(options: CipherOptions): { final(data: Uint8Array): number[] };
  }

  export const DES: CipherClass;
  export const EDE: CipherClass;
  export const CBC: { instantiate(base: CipherClass): CipherClass };
}
