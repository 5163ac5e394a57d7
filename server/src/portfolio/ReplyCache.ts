import { dayInBrazil } from '@consolidation/core';
import type { FastifyReply } from 'fastify';
import { LRUCache } from 'lru-cache';
import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import { gunzip, gzip } from 'node:zlib';
import { stampOf } from './SnapshotStore';

/** Room for what a thousand active investors read. */
const CACHE_BYTES = 40e6;
const ENTRY_BYTES = 500;
/** Below this, compressing saves less than it costs. */
const SMALLEST_ZIPPED = 4_096;

interface ReadyReply {
  etag: string;
  zipped: boolean;
  body: string | Buffer;
}

/** A copy, because zlib's result can be a slice that keeps a far larger buffer alive. */
const gzipped = async (json: string) =>
  Buffer.from(new Uint8Array(await promisify(gzip)(json, { level: 3, chunkSize: 1 << 16 })).buffer);

async function readied(value: unknown): Promise<ReadyReply> {
  const json = JSON.stringify(value);
  const zipped = json.length >= SMALLEST_ZIPPED;
  const body = zipped ? await gzipped(json) : json;
  return { etag: `W/"${createHash('sha1').update(body).digest('base64url')}"`, zipped, body };
}

/** Replies that follow from a user's stamp and the address alone, kept ready to send. */
export class ReplyCache {
  private readonly ready = new LRUCache<string, ReadyReply>({
    maxSize: CACHE_BYTES,
    sizeCalculation: ({ body }, key) => ENTRY_BYTES + key.length + body.length,
  });

  constructor(private readonly clock: () => number) {}

  /** `variant` is anything else that the reply depends on. */
  async send(reply: FastifyReply, make: () => Promise<unknown>, variant = ''): Promise<FastifyReply> {
    const { account, url, headers } = reply.request;
    const key = `${account.id} ${stampOf(account, dayInBrazil(this.clock()))} ${variant} ${url}`;
    let ready = this.ready.get(key);
    if (!ready) this.ready.set(key, (ready = await readied(await make())));

    const { etag, zipped, body } = ready;
    reply.headers({ etag, vary: 'accept-encoding' });
    if (headers['if-none-match']?.includes(etag)) return reply.code(304).send();
    reply.type('application/json; charset=utf-8');
    if (!zipped) return reply.send(body);
    return /\bgzip\b/.test(String(headers['accept-encoding']))
      ? reply.header('content-encoding', 'gzip').send(body)
      : reply.send(await promisify(gunzip)(body, { chunkSize: 1 << 18 }));
  }
}
