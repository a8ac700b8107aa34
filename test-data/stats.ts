import { spawnFactory, toLiveReport } from './factories'
import fc from 'fast-check'
import { findSpeciesByKey } from '../src/domain/species'

export const MUDKIP = findSpeciesByKey('258')
export const SWAMPERT = findSpeciesByKey('260')

/** Parses "0/15/15". */
export const parseIvs = text => {
    const [ivAtk, ivDef, ivSta] = text.split('/').map(Number)
    return { ivAtk, ivDef, ivSta }
}

export const ALL_IVS = Array.from({ length: 4096 }, (_, index) => ({
    ivAtk: Math.floor(index / 256),
    ivDef: Math.floor(index / 16) % 16,
    ivSta: index % 16,
}))

export const ivsArbitrary = fc
    .nat(ALL_IVS.length - 1)
    .map(index => ALL_IVS[index])

export const baseStatsArbitrary = fc.record({
    baseAtk: fc.integer({ min: 10, max: 420 }),
    baseDef: fc.integer({ min: 10, max: 400 }),
    baseSta: fc.integer({ min: 1, max: 500 }),
})

/** Builds the body of a spawn report, an Azumarill by default. ivs has the form "0/15/15". */
export const buildSpawnInput = ({ ivs, ...fields } = {}) =>
    spawnFactory.build({ ...fields, ...(ivs && parseIvs(ivs)) })

export const buildLiveSpawn = fields => toLiveReport(buildSpawnInput(fields))
