// Jest loads CommonJS only, so these ES-module packages go through Babel too.
const ES_MODULES = [
  '@exodus/bytes',
  '@noble/hashes',
  'dom-serializer',
  'domelementtype',
  'domhandler',
  'domutils',
  'encoding-sniffer',
  'entities',
  'htmlparser2',
  'is-plain-obj',
  'jose',
  'oauth2-mock-server',
  'oauth4webapi',
  'openid-client',
];

const onNode = {
  testEnvironment: 'node',
  modulePathIgnorePatterns: ['<rootDir>/bench/postgraphile'],
  transform: {
    '\\.(m?js|ts)$': [
      'babel-jest',
      {
        configFile: false,
        presets: [
          ['@babel/preset-env', { targets: { node: 'current' } }],
          '@babel/preset-typescript',
        ],
      },
    ],
  },
  transformIgnorePatterns: [
    `/node_modules/(?!(.*/node_modules/)?(${ES_MODULES.join('|')})/)`,
  ],
  setupFiles: ['<rootDir>/test/jest/seedProperties.js'],
};

module.exports = [
  {
    ...onNode,
    displayName: 'rules',
    testMatch: ['<rootDir>/{domain,scripts}/**/*.test.ts'],
  },
  {
    ...onNode,
    displayName: 'server',
    testMatch: ['<rootDir>/{server,dev,test}/**/*.test.ts'],
    globalSetup: '<rootDir>/test/jest/createTemplate.ts',
    globalTeardown: '<rootDir>/test/jest/dropTemplate.ts',
  },
];
