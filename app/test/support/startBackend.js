const { fork } = require('node:child_process');

module.exports = () =>
  new Promise((resolve, reject) => {
    globalThis.sampleBackend = fork(require.resolve('./sampleBackend.mts'), { execArgv: ['--import', 'tsx'] })
      .once('exit', () => reject(new Error('The sample backend did not start')))
      .once('message', (backend) => resolve((process.env.SAMPLE_BACKEND = JSON.stringify(backend))));
  });
