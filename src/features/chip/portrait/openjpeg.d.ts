declare module '@cornerstonejs/codec-openjpeg/decode' {
  interface J2KDecoder {
    /** Reserves room for the input, and gives a view to write it into. */
    getEncodedBuffer(length: number): Uint8Array;
    decode(): void;
    /** A view of the interleaved samples, which is empty if decoding failed. */
    getDecodedBuffer(): Uint8ClampedArray;
    /** OpenJPEG's OPJ_COLOR_SPACE. */
    getColorSpace(): number;
  }

  export default function createOpenJpeg(options: {
    print(line: string): void;
    printErr(line: string): void;
  }): Promise<{ J2KDecoder: new () => J2KDecoder }>;
}
