// Used only when the server runs from source, as in tests. The build bundles tasks.ts under this file's name.
import 'tsx/esm';

await import('./tasks.ts');
