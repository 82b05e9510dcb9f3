// In this process, so that Ctrl+C and SIGTERM reach the server itself.
await import('./build.mjs');
await import('../dist/main.js');
