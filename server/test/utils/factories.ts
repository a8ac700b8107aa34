import { Factory } from 'fishery'
import { MINUTE_MS } from '../../src/rules/limits.ts'
import { START_TIME } from './test-server.ts'

export const ORIGIN = { lat: 52.52, lon: 13.405 }

export const formatMinutesAfterStart = minutes =>
    new Date(START_TIME + minutes * MINUTE_MS).toISOString()

export const spawnFactory = Factory.define(({ sequence }) => ({
    id: `00000000-0000-4000-8000-${String(sequence).padStart(12, '0')}`,
    type: 'spawn',
    ...ORIGIN,
    speciesId: 184,
    despawnAt: formatMinutesAfterStart(10),
}))
