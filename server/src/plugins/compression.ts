import { brotliCompress, constants, gzip } from 'node:zlib'
import type { FastifyReply } from 'fastify'
import Negotiator from 'negotiator'
import { promisify } from 'node:util'

const compressBrotli = promisify(brotliCompress)
const compressGzip = promisify(gzip)

/** In order of preference. Each has the lowest level that keeps a scan under 45 bytes an object. */
const ENCODERS: Record<string, (json: string) => Promise<Buffer>> = {
    br: json =>
        compressBrotli(json, {
            params: { [constants.BROTLI_PARAM_QUALITY]: 1 },
        }),
    gzip: json => compressGzip(json, { level: 3 }),
}

const ENCODINGS = Object.keys(ENCODERS)

/** Sets the content headers and returns json as a response body, compressed if the client accepts it. */
export const encodeJson = async (
    reply: FastifyReply,
    json: string,
): Promise<Buffer> => {
    reply.type('application/json; charset=utf-8')
    const acceptedEncodings = new Negotiator(reply.request).encodings(ENCODINGS)
    const encoding = ENCODINGS.find(name => acceptedEncodings.includes(name))
    if (!encoding) return Buffer.from(json)
    const body = await ENCODERS[encoding]!(json)
    reply.header('content-encoding', encoding)
    return body
}
