import {defineConfig} from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{src,test,dev}/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: {poll: {timeout: 30_000}},
    // Each worker's server opens up to 14 of PostgreSQL's default 100 connections.
    maxWorkers: 3,
  },
});
