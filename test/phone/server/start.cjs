const { fork } = require('node:child_process');

/** In a process of its own, because Jest compiles whatever it loads for a phone. */
module.exports = async () => {
  const child = fork(`${__dirname}/main.ts`, { execArgv: ['--import', 'tsx'] });
  globalThis.serverProcess = child;
  process.env.WORKPLACES_URL = await new Promise((resolve, reject) => {
    child
      .once('message', resolve)
      .once('exit', () => reject(new Error('The server did not start')));
  });
};
