import { randomUUID } from 'node:crypto';

export const PASSWORD = 'correct horse battery';

type HeaderMap = Record<string, string>;

/** Calls the API over HTTP. Like the app, it refreshes once on a 401, so a test may move the clock. */
export class Client {
  id = '';
  email = '';
  accessToken?: string;
  refreshToken?: string;

  constructor(public url: string) {}

  /** A string or a buffer is sent as a file's bytes, anything else as JSON. */
  async send(method: string, path: string, body?: unknown, headers: HeaderMap = {}) {
    const isFile = typeof body === 'string' || body instanceof Uint8Array;
    const response = await fetch(this.url + path, {
      method,
      redirect: 'manual',
      body: isFile ? body : JSON.stringify(body),
      headers: {
        ...(body !== undefined && {
          'content-type': isFile ? 'application/octet-stream' : 'application/json',
        }),
        ...(this.accessToken && { authorization: `Bearer ${this.accessToken}` }),
        ...headers,
      },
    });
    const text = await response.text();
    const isJson = text && response.headers.get('content-type')?.includes('json');
    return { status: response.status, headers: response.headers, body: isJson ? JSON.parse(text) : text };
  }

  async request(method: string, path: string, body?: unknown, headers?: HeaderMap) {
    const reply = await this.send(method, path, body, headers);
    if (reply.status !== 401 || !this.refreshToken) return reply;
    const renewed = await this.send('POST', '/auth/refresh', { refreshToken: this.refreshToken });
    if (renewed.status !== 200) return reply;
    this.accessToken = renewed.body.accessToken;
    return this.send(method, path, body, headers);
  }

  get = (path: string, headers?: HeaderMap) => this.request('GET', path, undefined, headers);
  post = (path: string, body?: unknown, headers?: HeaderMap) => this.request('POST', path, body, headers);
  put = (path: string, body: unknown) => this.request('PUT', path, body);
  patch = (path: string, body: unknown) => this.request('PATCH', path, body);
  delete = (path: string) => this.request('DELETE', path);

  signUp = (email = `${randomUUID()}@example.com`, password = PASSWORD) =>
    this.enter('/auth/sign-up', email, password);
  signIn = (email: string, password = PASSWORD) => this.enter('/auth/sign-in', email, password);

  /** The same sign-in, at another server. */
  at(url: string): Client {
    const { id, email, accessToken, refreshToken } = this;
    return Object.assign(new Client(url), { id, email, accessToken, refreshToken });
  }

  private async enter(path: string, email: string, password: string): Promise<this> {
    const { status, body } = await this.send('POST', path, { email, password });
    if (status >= 300) throw new Error(`${path} gave ${status} ${body.code}`);
    const { sub } = JSON.parse(Buffer.from(body.accessToken.split('.')[1], 'base64url').toString());
    return Object.assign(this, body, { id: sub, email });
  }
}
