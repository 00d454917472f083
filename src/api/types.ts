import type { components, paths } from './schema';

export type Schemas = components['schemas'];

export type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** The paths of the OpenAPI file that support `Method`. */
export type ApiPath<Method extends HttpMethod> = {
  [Path in keyof paths]: paths[Path][Method] extends object ? Path : never;
}[keyof paths];

type JsonContent<Body> = { content: { 'application/json': Body } };

type BodyPart<Operation> = Operation extends { requestBody: JsonContent<infer Body> }
  ? { body: Body }
  : Operation extends { requestBody: object }
    ? { body: FormData }
    : { body?: never };

/** The `path`, `query` and `body` of an operation. */
export type RequestParts<
  Method extends HttpMethod,
  Path extends keyof paths,
> = paths[Path][Method] extends { parameters: infer Parameters }
  ? Omit<Parameters, 'header' | 'cookie'> & BodyPart<paths[Path][Method]>
  : never;

export type ResponseBody<
  Method extends HttpMethod,
  Path extends keyof paths,
> = paths[Path][Method] extends {
  responses: { 200: JsonContent<infer Body> } | { 201: JsonContent<infer Body> };
}
  ? Body
  : void;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}
