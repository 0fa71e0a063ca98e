module.exports = {
  projects: [...require('./test/jest/nodeProjects')],
  testTimeout: 60_000,
};
