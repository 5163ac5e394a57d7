import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { crc32 } from 'node:zlib';
import { type Entry, openPromise, type ZipFile } from 'yauzl';
import { FILE_BOUNDS } from './fileBounds';
import { FileFault, FileTooLarge } from './FileFault';

/** A file's content, unpacked if it came zipped. */
export interface MarketFile {
  size: number;
  /** The first bytes, from which the file's shape is told. */
  head: Buffer;
  chunks(): AsyncIterable<Buffer>;
}

const HEAD_BYTES = 32 * 1024;
const MOST_ZIP_ENTRIES = 20;

export const isZip = (head: Buffer) => head.toString('latin1', 0, 4) === 'PK\x03\x04';

async function headOf(chunks: AsyncIterable<Buffer>): Promise<Buffer> {
  let head = Buffer.alloc(0);
  for await (const chunk of chunks) {
    head = Buffer.concat([head, chunk]);
    if (head.length >= HEAD_BYTES) break;
  }
  return head.subarray(0, HEAD_BYTES);
}

function asZipFault(error: Error): never {
  throw error instanceof FileFault
    ? error
    : new FileFault(`The ZIP is damaged or cut short (${error.message})`);
}

async function onlyEntry(zip: ZipFile): Promise<Entry> {
  const files: Entry[] = [];
  if (zip.entryCount <= MOST_ZIP_ENTRIES) {
    for await (const entry of zip.eachEntry()) {
      if (!/\/$|^__MACOSX\/|\.DS_Store$/.test(entry.fileName)) files.push(entry);
    }
  }
  if (files.length !== 1) throw new FileFault('A ZIP must hold exactly one file. Save a spreadsheet as CSV');
  if (files[0].isEncrypted()) throw new FileFault('The ZIP is protected by a password');
  return files[0];
}

/** yauzl stops an entry that outgrows its stated size, but leaves the checksum to its caller. */
async function* unpacked(zip: ZipFile, entry: Entry): AsyncIterable<Buffer> {
  let checksum = 0;
  try {
    for await (const chunk of await zip.openReadStreamPromise(entry)) {
      checksum = crc32(chunk, checksum);
      yield chunk;
    }
    if (checksum !== entry.crc32) throw new Error('wrong checksum');
  } catch (error) {
    asZipFault(error as Error);
  }
}

export async function withMarketFile<Result>(
  path: string,
  read: (file: MarketFile) => Promise<Result>,
): Promise<Result> {
  const { size } = await stat(path);
  const head = await headOf(createReadStream(path));
  if (!isZip(head)) return read({ size, head, chunks: () => createReadStream(path) });

  if (size > FILE_BOUNDS.zipBytes) throw new FileTooLarge('A ZIP', FILE_BOUNDS.zipBytes);
  const zip = await openPromise(path, { autoClose: false }).catch(asZipFault);
  try {
    const entry = await onlyEntry(zip).catch(asZipFault);
    const chunks = () => unpacked(zip, entry);
    return await read({ size: entry.uncompressedSize, head: await headOf(chunks()), chunks });
  } finally {
    zip.close();
  }
}
