import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import type { IncomingMessage } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Refusal } from '../http/Refusal';
import { FILE_BOUNDS } from './readers/fileBounds';
import { FileFault, FileTooLarge } from './readers/FileFault';
import { isZip } from './readers/marketFile';

/** Refuses by the declared length where there is one, and otherwise as soon as the limit is passed. */
async function* withinLimit(body: IncomingMessage, mostBytes: number): AsyncIterable<Buffer> {
  const declared = Number(body.headers['content-length'] ?? 0);
  if (declared > mostBytes) throw new FileTooLarge('This upload', mostBytes);
  let received = 0;
  let zipped: boolean | undefined;
  // Destroying the request would cut the connection before the refusal is sent.
  for await (const chunk of body.iterator({ destroyOnReturn: false })) {
    zipped ??= isZip(chunk);
    received += chunk.length;
    if (received > mostBytes) throw new FileTooLarge('This upload', mostBytes);
    if (zipped && Math.max(declared, received) > FILE_BOUNDS.zipBytes) {
      throw new FileTooLarge('A ZIP', FILE_BOUNDS.zipBytes);
    }
    yield chunk;
  }
}

/** Spools a request's body to a temporary file: a ZIP is read from its end, and may not fit in memory. */
export async function withUpload<Result>(
  body: IncomingMessage,
  mostBytes: number,
  load: (path: string) => Promise<Result>,
): Promise<Result> {
  const folder = await mkdtemp(join(tmpdir(), 'market-upload-'));
  const path = join(folder, 'upload');
  try {
    await writeFile(path, withinLimit(body, mostBytes));
    return await load(path);
  } catch (error) {
    body.resume();
    if (error instanceof FileTooLarge) throw new Refusal(413, 'body_too_large', { message: error.message });
    if (error instanceof FileFault)
      throw new Refusal(400, 'file_refused', { message: error.message, line: error.line });
    throw body.destroyed && !body.complete ? new Refusal(400, 'bad_request') : error;
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}
