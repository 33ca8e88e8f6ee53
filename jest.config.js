const { existsSync } = require('node:fs');

const PHONE_PROJECTS = `${__dirname}/test/phone/jest.projects.js`;

const inNode = (displayName, folders) => ({
  displayName,
  testEnvironment: 'node',
  roots: ['<rootDir>/test'],
  testMatch: folders.map((folder) => `<rootDir>/test/${folder}/**/*.test.ts`),
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transform: { '\\.tsx?$': '@swc/jest' },
});

/** Run through `npm test`, which starts the emulators that a project needs. */
module.exports = {
  testTimeout: 60_000,
  projects: [
    inNode('domain', ['domain']),
    {
      ...inNode('server', ['server', 'rules']),
      setupFiles: ['<rootDir>/test/support/quietLog.ts'],
    },
    ...(existsSync(PHONE_PROJECTS) ? require(PHONE_PROJECTS) : []),
  ],
};
