# The outputs of `npm run generate:api`.
apis:
  app:
    root: backend/openapi.yaml
    x-openapi-ts: {output: src/data/api/api.generated.ts}
  server:
    root: backend/openapi.yaml
    x-openapi-ts: {output: backend/src/http/api.generated.ts}
