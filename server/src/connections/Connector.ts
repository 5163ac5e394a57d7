import {
  BOUNDS,
  checked,
  type FeedHolding,
  feedHoldingSchema,
  type FeedTransaction,
  feedTransactionSchema,
  InvalidInput,
  textField,
} from '@consolidation/core';
import axios, { type AxiosRequestConfig, isAxiosError } from 'axios';
import { type AnySchema, array, boolean, type ISchema, lazy, object, string } from 'yup';
import type { Context } from '../context';
import type { ConnectorAddress } from '../settings';
import { CONSENT_STATES, type ConsentState, type Feed, type Page, type StartedConsent } from './protocol';
import { TIMINGS } from './timings';

const LARGEST_REPLY_BYTES = 2_000_000;
const MOST_ITEMS_A_PAGE = 1_000;
const MOST_PAGES = 1_000;

/** Its message goes to the operator, so it never quotes a reply, an address or a secret. */
export class ConnectorFailure extends Error {}

const startedSchema = object({
  id: string()
    .required()
    .matches(/^[\w-][\w.:~-]{0,199}$/),
  // The app opens this address, so another scheme could run a script or start another app.
  url: textField(4_096)
    .required()
    .test((url) => /^https?:\/\//.test(url) && URL.canParse(url)),
}).required();

const stateSchema = object({ state: string().required().oneOf(CONSENT_STATES) }).required();

const pageOf = (item: ISchema<unknown>) =>
  object({
    items: lazy((items) =>
      items?.length > MOST_ITEMS_A_PAGE ? array().max(0, 'too_large') : array(item).required(),
    ),
    next: textField(1_000).min(1).nullable().defined(),
    complete: boolean().required(),
  }).required();

const LISTS = {
  holdings: { schema: pageOf(feedHoldingSchema), most: BOUNDS.holdingsPerUser },
  transactions: { schema: pageOf(feedTransactionSchema), most: BOUNDS.tradesPerUser },
};

function failureOf(what: string, error: unknown): unknown {
  if (error instanceof InvalidInput) {
    const [[path, code]] = Object.entries(error.fields);
    return new ConnectorFailure(`${what}: the reply breaks the protocol at ${path || 'its top'} (${code})`);
  }
  if (!isAxiosError(error)) return error;
  const status = error.response?.status;
  if (status && status >= 300) return new ConnectorFailure(`${what}: HTTP ${status}`);
  if (error.code === 'ERR_CANCELED') return new ConnectorFailure(`${what}: no answer in time`);
  if (error.code === 'ERR_BAD_RESPONSE')
    return new ConnectorFailure(`${what}: the reply is too large or cut off`);
  return new ConnectorFailure(`${what}: unreachable (${error.code})`);
}

/** The client's side of the protocol in docs/connectors.md. Each method throws `ConnectorFailure`. */
export class Connector {
  constructor(
    private readonly address: ConnectorAddress,
    private readonly patience: Record<'oneCall' | 'wholeFeed', number> = TIMINGS,
  ) {}

  startConsent(returnUrl: string): Promise<StartedConsent> {
    return this.call(
      'Starting a consent',
      { method: 'POST', url: '/consents', data: { returnUrl } },
      startedSchema,
    );
  }

  async stateOf(ref: string): Promise<ConsentState> {
    const request = { url: `/consents/${ref}` };
    return (await this.call<{ state: ConsentState }>('Reading the consent', request, stateSchema)).state;
  }

  async feedOf(ref: string): Promise<Feed> {
    const deadline = performance.now() + this.patience.wholeFeed;
    // In this order, the holdings' figures include every transaction that was read.
    const transactions = await this.list<FeedTransaction>(ref, 'transactions', deadline);
    const holdings = await this.list<FeedHolding>(ref, 'holdings', deadline);
    return {
      holdings: holdings.items,
      transactions: transactions.items,
      complete: holdings.complete && transactions.complete,
    };
  }

  async revoke(ref: string): Promise<void> {
    const validateStatus = (status: number) => status < 300 || status === 404;
    await this.call('Revoking the consent', { method: 'DELETE', url: `/consents/${ref}`, validateStatus });
  }

  private async list<Item>(ref: string, name: keyof typeof LISTS, deadline: number) {
    const { schema, most } = LISTS[name];
    const what = `Reading ${name}`;
    const all = { items: [] as Item[], complete: true };
    let cursor: string | undefined;
    for (let pages = 0; pages < MOST_PAGES; pages++) {
      if (performance.now() > deadline) throw new ConnectorFailure(`${what}: the feed took too long`);
      const request = { url: `/consents/${ref}/${name}`, params: { cursor } };
      const page: Page<Item> = await this.call(what, request, schema);
      if (all.items.push(...page.items) > most) throw new ConnectorFailure(`${what}: more than ${most}`);
      all.complete &&= page.complete;
      if (page.next === null) return all;
      cursor = page.next;
    }
    throw new ConnectorFailure(`${what}: more than ${MOST_PAGES} pages`);
  }

  private async call<Reply>(what: string, request: AxiosRequestConfig, schema?: AnySchema): Promise<Reply> {
    try {
      const { data } = await axios.request({
        ...request,
        baseURL: this.address.url,
        headers: { authorization: `Bearer ${this.address.secret}` },
        // Unlike axios's own time-out, this also ends a reply that trickles.
        signal: AbortSignal.timeout(this.patience.oneCall),
        maxContentLength: LARGEST_REPLY_BYTES,
        // The secret goes to the configured address and nowhere else.
        maxRedirects: 0,
        proxy: false,
      });
      return schema ? checked(schema, data) : data;
    } catch (error) {
      throw failureOf(what, error);
    }
  }
}

export function connectorFor({ settings }: Context, code: string): Connector {
  const address = settings.connectors.get(code);
  if (!address) throw new ConnectorFailure(`CONNECTORS has no entry for ${code}`);
  return new Connector(address);
}
