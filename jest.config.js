module.exports = {
  projects: [
    ...require('./test/jest/nodeProjects'),
    ...require('./test/jest/appProjects'),
  ],
  testTimeout: 60_000,
  // A worker retains memory from every test file that it has run.
  workerIdleMemoryLimit: '1500MB',
};
