import type {Readable} from 'node:stream';

/** Both offsets are inclusive, as in an HTTP Range header. */
export interface ByteRange {
  start: number;
  end: number;
}

/** Holds the videos and thumbnails. The server generates every `key`. */
export interface ClipStorage {
  /** Returns the byte count once `content` is durable. A failure can leave partial data. */
  write(key: string, content: Readable): Promise<number>;
  /** Rejects when `key` does not exist. */
  read(key: string, range: ByteRange): Promise<Readable>;
  /** Also removes partial data. Succeeds when `key` does not exist. */
  delete(key: string): Promise<void>;
}
