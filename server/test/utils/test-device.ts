import { ORIGIN, placeFactory } from './factories.ts'
import { assertDocumentedResponse } from './api-schema.ts'
import { expect } from 'vitest'
import { randomUUID } from 'node:crypto'

/** Returns the body of a successful response, and fails the test on any other. */
export const expectSuccess = async request => {
    const { status, body } = await request
    expect(status, JSON.stringify(body)).toBeLessThan(300)
    return body
}

/** Returns a response's error code, or its status if it succeeded. */
export const getOutcome = ({ status, body }) => body?.code ?? status

export const countOutcomes = responses => {
    const counts = {}
    for (const outcome of responses.map(getOutcome))
        counts[outcome] = (counts[outcome] ?? 0) + 1
    return counts
}

/** An API client. transport takes { method, url, headers, payload } and returns { status, headers, text }. */
export class TestDevice {
    constructor(transport, credential = randomUUID()) {
        this.transport = transport
        this.credential = credential
    }

    /** Returns a client for the same device that sends its requests to another server instance. */
    connectTo({ transport }) {
        return new TestDevice(transport, this.credential)
    }

    /** A string body is sent verbatim. Every response is validated against openapi.json. */
    async send(method, url, body?, extraHeaders = {}) {
        const { status, headers, text } = await this.transport({
            method,
            url,
            payload: typeof body === 'string' ? body : JSON.stringify(body),
            headers: {
                'x-device-id': this.credential,
                ...(body !== undefined && {
                    'content-type': 'application/json',
                }),
                ...extraHeaders,
            },
        })
        const response = {
            status,
            headers,
            body: text ? JSON.parse(text) : undefined,
        }
        assertDocumentedResponse(method, url, response)
        return response
    }

    get(url) {
        return expectSuccess(this.send('GET', url))
    }

    scan({ lat, lon } = ORIGIN, radius = 500) {
        return this.send('GET', `/live?lat=${lat}&lon=${lon}&radius=${radius}`)
    }

    scanPolygon(polygon) {
        return this.send('POST', '/live/scan', { polygon })
    }

    report(input) {
        return this.send('POST', '/reports', input)
    }

    addReport(input) {
        return expectSuccess(this.report(input))
    }

    editReport({ id }, patch) {
        return this.send('PATCH', `/reports/${id}`, patch)
    }

    deleteReport({ id }) {
        return this.send('DELETE', `/reports/${id}`)
    }

    flag({ id, type }, reason = 'Not there') {
        return this.send('POST', '/flags', {
            targetType: type,
            targetId: id,
            reason,
        })
    }

    confirm({ id }, isPresent) {
        return this.send('POST', '/confirmations', { reportId: id, isPresent })
    }

    suggestPlace(fields = {}) {
        return this.send(
            'POST',
            '/place-suggestions',
            placeFactory.build(fields),
        )
    }

    addPlace(fields = {}) {
        return expectSuccess(
            this.send('POST', '/places', placeFactory.build(fields)),
        )
    }

    editPlace({ id }, patch) {
        return this.send('PATCH', `/places/${id}`, patch)
    }

    decide({ id }, decision, revision?) {
        const query = revision === undefined ? '' : `?revision=${revision}`
        return this.send('POST', `/moderation/${id}/${decision}${query}`)
    }

    putWatches(watches) {
        return this.send('PUT', '/watches', { watches })
    }

    deleteData() {
        return this.send('DELETE', '/me')
    }

    async getTrust() {
        return (await this.get('/me')).trust
    }

    async listReports() {
        return (await this.get('/me/reports')).reports
    }

    async listAlerts() {
        return (await this.get('/alerts')).alerts
    }

    async listQueue(view = 'pending') {
        return (await this.get(`/moderation/queue?view=${view}`)).entries
    }
}
