import { brotliDecompressSync, gunzipSync } from 'node:zlib'
import { expect, it } from 'vitest'
import Fastify from 'fastify'
import { encodeJson } from '../src/plugins/compression.ts'

const JSON_TEXT = '{"name":"Café"}'
const DECODERS = { br: brotliDecompressSync, gzip: gunzipSync }

it.each([
    ['gzip, deflate, br', 'br'],
    ['gzip', 'gzip'],
    ['gzip, br;q=0', 'gzip'],
    ['deflate', undefined],
    ['', undefined],
])('answers Accept-Encoding %j with %s', async (acceptEncoding, encoding) => {
    const app = Fastify().get('/', (_request, reply) =>
        encodeJson(reply, JSON_TEXT),
    )

    const { headers, rawPayload } = await app.inject({
        url: '/',
        headers: { 'accept-encoding': acceptEncoding },
    })

    expect(headers['content-encoding']).toBe(encoding)
    expect(String(encoding ? DECODERS[encoding](rawPayload) : rawPayload)).toBe(
        JSON_TEXT,
    )
})
