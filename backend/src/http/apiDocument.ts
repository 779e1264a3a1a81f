import {createRequire} from 'node:module';
import {dereference} from '@apidevtools/json-schema-ref-parser';
import type {OpenAPIV3} from 'express-openapi-validator/dist/framework/types.js';

export type ApiDocument = OpenAPIV3.DocumentV3;

/** Reads openapi.yaml and the files it references. `#openapi` resolves alike from src/ and dist/. */
export function loadApiDocument(): Promise<ApiDocument> {
  return dereference<ApiDocument>(createRequire(import.meta.url).resolve('#openapi'));
}
