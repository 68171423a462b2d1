const { projects, testTimeout } = require('./jest.config');

module.exports = {
    ...projects.find(({ displayName }) => displayName === 'node'),
    displayName: 'redis',
    testMatch: ['<rootDir>/server/**/*.redis.test.ts'],
    testPathIgnorePatterns: [],
    testTimeout,
};
