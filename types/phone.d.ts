// What Hermes and Expo put on a phone beyond the globals that React Native's own types declare.

declare class TextEncoder {
  encode(text: string): Uint8Array<ArrayBuffer>;
}

declare class TextDecoder {
  constructor(encoding?: 'utf-8', options?: { fatal?: boolean; ignoreBOM?: boolean });
  decode(bytes: ArrayBuffer | ArrayBufferView): string;
}

declare class ReadableStream<Chunk> {
  constructor(source: {
    pull(controller: { enqueue(chunk: Chunk): void; close(): void }): void | Promise<void>;
  });
  getReader(): {
    read(): Promise<{ done: false; value: Chunk } | { done: true; value: undefined }>;
    cancel(reason?: unknown): Promise<void>;
  };
  pipeThrough<Output>(pair: ReadableWritablePair<Output, Chunk>): ReadableStream<Output>;
  pipeTo(destination: WritableStream<Chunk>): Promise<void>;
  cancel(reason?: unknown): Promise<void>;
}

declare class WritableStream<Chunk> {
  constructor(sink: { write(chunk: Chunk): void | Promise<void> });
  getWriter(): { write(chunk: Chunk): Promise<void>; close(): Promise<void> };
}

interface ReadableWritablePair<Output, Input> {
  readable: ReadableStream<Output>;
  writable: WritableStream<Input>;
}

declare function atob(base64: string): string;
declare function btoa(text: string): string;
declare function queueMicrotask(task: () => void): void;
declare const performance: { now(): number };

/** Expo's types let any property of it pass, and a phone has almost none of Node's. */
declare const process: unknown;
