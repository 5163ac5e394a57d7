// The real server with the sample portfolio, for the phone presets' tests. It ends with its parent.
import { SAMPLE_INVESTOR, seedDemo } from '../../../server/src/demo/seedDemo';
import { startTestServer } from '../../../server/test/support/testServer';

const server = await startTestServer('sqlite', {
  now: new Date().toISOString(),
  settings: { inMemory: true },
});
await seedDemo(server);
process.send({ url: server.url, investor: SAMPLE_INVESTOR });
process.once('disconnect', () => server.close());
