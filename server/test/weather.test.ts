import { HOUR_MS, MINUTE_MS } from '../src/rules/limits.ts'
import { describe, expect, it } from 'vitest'
import {
    formatMinutesAfterStart,
    offsetPoint,
    weatherFactory,
} from './utils/factories.ts'
import { getOutcome } from './utils/test-device.ts'
import { setUpTestServer } from './utils/test-server.ts'

const server = setUpTestServer()

const BERLIN_CELL = '47a851'

const addWeather = (fields?) => server.addReport(weatherFactory.build(fields))
const listWeather = async (tokens = BERLIN_CELL) =>
    (await server.createDevice().get(`/weather?s2L10=${tokens}`)).weather

describe('a weather report', () => {
    it('belongs to its level-10 cell and UTC hour', async () => {
        server.advanceClock(59 * MINUTE_MS)

        expect(await addWeather()).toMatchObject({
            s2L10: BERLIN_CELL,
            hour: formatMinutesAfterStart(0),
            endAt: formatMinutesAfterStart(60),
        })
    })

    it.each([
        [HOUR_MS - 1, 1],
        [HOUR_MS, 0],
    ])('is listed, %i ms into the hour, %i times', async (elapsedMs, count) => {
        await addWeather()
        server.advanceClock(elapsedMs)

        expect(await listWeather()).toHaveLength(count)
    })

    it('replaces an earlier report in the cell', async () => {
        await addWeather()
        await addWeather({ ...offsetPoint(-100), condition: 'snow' })

        expect(await listWeather()).toMatchObject([{ condition: 'snow' }])
    })

    it('stays in its cell when edited', async () => {
        const reporter = server.createDevice()
        const report = await reporter.addReport(weatherFactory.build())

        await reporter.editReport(report, { condition: 'fog' })

        expect(await listWeather()).toMatchObject([{ condition: 'fog' }])
    })

    it("does not store the reporter's position", async () => {
        await addWeather({ lat: 52.519871, lon: 13.404983 })

        expect(await server.dumpDatabase()).not.toMatch(/52\.5198|13\.4049/)
    })
})

describe('GET /weather', () => {
    it('returns each requested cell once, and no other', async () => {
        await addWeather()
        const { s2L10 } = await addWeather({ lat: 0, lon: 0 })
        await addWeather({ lat: 10, lon: 10 })

        const weather = await listWeather([BERLIN_CELL, s2L10, s2L10].join())

        expect(weather.map(cell => cell.s2L10).sort()).toEqual(
            [s2L10, BERLIN_CELL].sort(),
        )
    })

    it.each([
        [400, 200],
        [401, 'invalid_request'],
    ])('answers %i tokens with %s', async (count, outcome) => {
        const tokens = Array(count).fill(BERLIN_CELL).join()

        expect(
            getOutcome(
                await server
                    .createDevice()
                    .send('GET', `/weather?s2L10=${tokens}`),
            ),
        ).toBe(outcome)
    })
})
