import { defineConfig } from 'vitest/config';

export default defineConfig({
    test: {
        include: ['{packages,server,kiosk,dev}/**/*.test.ts'],
        // Each worker opens connection pools, and PostgreSQL allows 100 connections by default.
        maxWorkers: 2,
        // Password hashing and CREATE DATABASE take seconds on a busy machine.
        testTimeout: 60_000,
        hookTimeout: 60_000,
    },
});
