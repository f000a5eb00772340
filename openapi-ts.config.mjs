import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './server/openapi.json',
  output: process.env.API_CLIENT_DIRECTORY ?? 'src/api/generated',
  plugins: [
    { name: '@hey-api/client-axios', throwOnError: true },
    {
      name: '@tanstack/react-query',
      queryKeys: { tags: true },
      infiniteQueryKeys: { tags: true },
    },
  ],
});
