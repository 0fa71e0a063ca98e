module.exports = {
  projects: [
    ...require('./test/jest/nodeProjects'),
    ...require('./test/jest/appProjects'),
  ],
  testTimeout: 60_000,
};
