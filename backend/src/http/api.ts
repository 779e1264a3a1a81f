import type {Request, Response} from 'express';
import type {Session} from '../features/auth/store.ts';
import type {components, operations} from './api.generated.ts';

export type Schemas = components['schemas'];
export type OperationId = keyof operations;

type JsonContent<Message> = Message extends {content: {'application/json': infer Json}}
  ? Json
  : never;

export type RequestBody<Id extends OperationId> = JsonContent<operations[Id]['requestBody']>;
export type ResponseBody<Id extends OperationId> = operations[Id]['responses'] extends {
  200: infer Ok;
}
  ? [JsonContent<Ok>] extends [never]
    ? void
    : JsonContent<Ok>
  : void;

/** A request that has passed validation against openapi.yaml. */
export interface ApiRequest<Id extends OperationId> {
  /** Undefined at runtime in operations with `security: []`. */
  session: Session;
  params: operations[Id]['parameters']['path'];
  query: NonNullable<operations[Id]['parameters']['query']>;
  body: RequestBody<Id>;
  request: Request;
  response: Response;
}

/** The returned value is sent as JSON, or as 204 when undefined, unless the handler has responded itself. */
export type Handler<Id extends OperationId> = (
  apiRequest: ApiRequest<Id>,
) => Promise<ResponseBody<Id>>;

export type Routes<Ids extends OperationId> = {[Id in Ids]: Handler<Id>};
