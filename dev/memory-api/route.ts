import type { MemoryDevice, MemoryStore } from './memory-store'
import type { paths } from '../../src/types/api'

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete'

type JsonBody<Operation> = Operation extends {
    requestBody?: { content: { 'application/json': infer Body } }
}
    ? Body
    : never
type Query<Operation> = Operation extends {
    parameters: { query?: infer Parameters }
}
    ? NonNullable<Parameters>
    : never

export interface MemoryRequest<Operation> {
    store: MemoryStore
    device: MemoryDevice
    now: number
    /** The path's {id} segment. */
    id: string
    query: Query<Operation>
    body: JsonBody<Operation>
    /** Replaces the default status: 200, or 204 without a result. */
    setStatus: (status: number) => void
}

export interface Route {
    method: Method
    path: string
    handle: (request: never) => object | void
}

/** Types a handler's query and body from the generated API types. */
export const defineRoute = <
    Path extends keyof paths,
    RouteMethod extends Method,
>(
    method: RouteMethod,
    path: Path,
    handle: (request: MemoryRequest<paths[Path][RouteMethod]>) => object | void,
): Route => ({ method, path, handle })
