import { defineConfig } from '@hey-api/openapi-ts'

export default defineConfig({
  input: './backend/openapi.json',
  output: './mobile/src/api/generated',
  plugins: [
    { name: '@hey-api/client-axios', throwOnError: true },
    {
      name: '@tanstack/react-query',
      // The tags in a query's key decide when it is refetched: see `invalidateTopics`.
      queryKeys: { tags: true },
      infiniteQueryKeys: { tags: true },
    },
    // Forms validate with the limits that the server declares.
    { name: 'zod', requests: false, responses: false, dates: { local: true, offset: true } },
  ],
})
