import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import { afterAll, describe, expect, it } from 'vitest';
import { serverForEach } from '../support/serverForEach';

describe('the web app', () => {
  const webDir = mkdtempSync(join(tmpdir(), 'consolidation-web-'));
  mkdirSync(join(webDir, '_expo'));
  writeFileSync(join(webDir, 'index.html'), 'the page');
  writeFileSync(join(webDir, '_expo/entry.js'), 'the script');
  writeFileSync(join(webDir, '_expo/entry.js.br'), brotliCompressSync('the script'));
  afterAll(() => rmSync(webDir, { recursive: true }));
  const server = serverForEach('sqlite', { webDir });

  it.each(['/', '/app/positions/1'])(
    'answers %s with its page, which works over plain HTTP',
    async (path) => {
      const { body, headers } = await server.anonymous.get(path);
      expect([body, headers.get('cache-control')]).toEqual(['the page', 'no-cache']);
      expect(headers.get('content-security-policy')).toContain("script-src 'self'");
      expect(headers.get('content-security-policy')).not.toContain('upgrade-insecure-requests');
      expect(headers.has('cross-origin-opener-policy')).toBe(false);
    },
  );

  it('sends hashed files precompressed and for good, and nothing else', async () => {
    const { body, headers } = await server.anonymous.get('/_expo/entry.js', { 'accept-encoding': 'br' });
    expect([body, headers.get('content-encoding')]).toEqual(['the script', 'br']);
    expect(headers.get('cache-control')).toContain('immutable');
    for (const path of ['/_expo/gone.js', '/nothing'])
      expect(await server.anonymous.get(path)).toMatchObject({ status: 404, body: { code: 'not_found' } });
  });
});
