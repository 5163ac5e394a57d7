import { AxiosError } from 'axios';
import { request } from 'node:http';
import { backend } from '../../src/services/backend';

export const { url, investor } = JSON.parse(process.env.SAMPLE_BACKEND);

/** The phone presets have no working XMLHttpRequest, so the app's client goes through Node's HTTP instead. */
backend.defaults.adapter = (config) =>
  new Promise((resolve, reject) => {
    const options = { method: config.method, headers: config.headers.toJSON(), agent: false };
    request(url + backend.getUri(config), options, async (reply) => {
      const data = Buffer.concat(await reply.toArray()).toString();
      const response = { config, data, status: reply.statusCode, headers: reply.headers };
      if (reply.statusCode < 400) resolve(response);
      else reject(new AxiosError('Refused', undefined, config, undefined, response));
    })
      .on('error', (error) => reject(new AxiosError(error.message, undefined, config)))
      .end(config.data);
  });
