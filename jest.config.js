const { availableParallelism } = require('node:os');
const phoneProjects = require('./test/phone/jest.projects');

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
  maxWorkers: Math.min(availableParallelism(), 8),
  projects: [
    inNode('domain', ['domain']),
    {
      ...inNode('server', ['server', 'rules']),
      setupFiles: ['<rootDir>/test/support/quietLog.ts'],
      setupFilesAfterEnv: ['<rootDir>/test/support/shortStacks.ts'],
    },
    ...phoneProjects,
  ],
};
