import type { Consolidation } from '@consolidation/core';
import { promisify } from 'node:util';
import { deserialize, serialize } from 'node:v8';
import { constants, deflate, inflate } from 'node:zlib';

/** Raise the number when `Consolidation` or a formula changes. An older V8 cannot read a newer one's bytes. */
export const PACKING_FORMAT = `1/${process.versions.v8}`;

export const pack = (consolidation: Consolidation) =>
  promisify(deflate)(serialize(consolidation), { level: constants.Z_BEST_SPEED, chunkSize: 1 << 16 });

export const unpack = async (packed: Buffer): Promise<Consolidation> =>
  deserialize(await promisify(inflate)(packed, { chunkSize: 1 << 16 }));
