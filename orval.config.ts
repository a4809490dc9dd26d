import { defineConfig } from 'orval';

export default defineConfig({
  sprechzeit: {
    input: 'server/openapi.json',
    output: {
      target: 'src/services/api/generated/api.ts',
      mode: 'split',
      client: 'react-query',
      httpClient: 'axios',
      clean: true,
      override: { mutator: { path: 'src/services/api/apiClient.ts', name: 'sendRequest' } },
    },
  },
});
