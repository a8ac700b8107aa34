import type { FastifyReply } from 'fastify'
import Negotiator from 'negotiator'
import { gzip } from 'node:zlib'
import { promisify } from 'node:util'

const compress = promisify(gzip)

/** Sets the content headers and returns json as a response body, compressed if the client accepts it. */
export const encodeJson = async (
    reply: FastifyReply,
    json: string,
): Promise<Buffer> => {
    reply.type('application/json; charset=utf-8')
    if (
        new Negotiator(reply.request).encoding(['gzip', 'identity']) !== 'gzip'
    ) {
        return Buffer.from(json)
    }
    const body = await compress(json, { level: 1 })
    reply.header('content-encoding', 'gzip')
    return body
}
