import type {components, operations} from './api.generated';

export type Schemas = components['schemas'];
export type User = Schemas['User'];
export type RingSnapshot = Schemas['RingSnapshot'];

type JsonContent<Message> = Message extends {content: {'application/json': infer Json}}
  ? Json
  : never;

export type RequestBody<Id extends keyof operations> = JsonContent<operations[Id]['requestBody']>;
export type ResponseBody<Id extends keyof operations> = operations[Id]['responses'] extends {
  200: infer Ok;
}
  ? JsonContent<Ok>
  : void;
