import {
    MAX_FILE_BYTES,
    parsePlaceList,
    readPlaceList,
} from '../../src/features/import/place-list.ts'
import { afterAll, describe, expect, it } from 'vitest'
import { mkdtemp, rm, truncate, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { tmpdir } from 'node:os'

const MURAL = { kind: 'gym', name: 'Café Mural', lat: 53.161, lon: -6.898 }
const HEADER = 'name,lat,lng,type'
const MURAL_ROW = 'Café Mural,53.161,-6.898,Gym'

const createFeature = (properties, geometry?) => ({
    type: 'Feature',
    properties,
    geometry: geometry ?? { type: 'Point', coordinates: [-6.898, 53.161] },
})

describe('CSV', () => {
    it.each([
        ['a plain file', `${HEADER}\n${MURAL_ROW}\n`],
        ['no header', MURAL_ROW],
        ['a title and no header', `Gyms, 2026\n${MURAL_ROW}`],
        ['a title row', `Gyms,,,\n\n${HEADER}\n${MURAL_ROW}`],
        ['blank rows', `${HEADER}\r\n\r\n,,,\r\n${MURAL_ROW}\n \n`],
        ['a missing last field', `${HEADER},notes\n${MURAL_ROW}`],
        [
            'aliases among unrelated columns',
            'id, LONGITUDE ,Latitude,Title,Pogo Type\n7,-6.898,53.161,Café Mural,GYM',
        ],
        [
            'semicolons and decimal commas',
            'name;lat;lon;kind\nCafé Mural;53,161;-6,898;gym',
        ],
        ['semicolons and no header', 'Café Mural;53,161;-6,898;gym'],
        ['tabs', `${HEADER}\n${MURAL_ROW}`.replaceAll(',', '\t')],
        ['a typographic minus', `${HEADER}\nCafé Mural,53.161,−6.898,Gym`],
        [
            'a line break in a name',
            `${HEADER}\n"Café\nMural",53.161,-6.898,Gym`,
        ],
    ])('reads %s', (_name, text) => {
        expect(parsePlaceList(text)).toEqual({
            places: [MURAL],
            skippedRows: [],
        })
    })

    it.each([
        ['PokéStop', 'stop'],
        ['NotPogo', 'portal'],
        ['Power Spot', 'powerSpot'],
    ])('reads the kind %s as %s', (label, kind) => {
        expect(parsePlaceList(`A,1.5,2.5,${label}`).places[0].kind).toBe(kind)
    })

    it('applies the default kind only to rows without one', () => {
        const { places } = parsePlaceList(`${MURAL_ROW}\nB,1.5,2.5`, 'portal')
        expect(places.map(place => place.kind)).toEqual(['gym', 'portal'])
    })

    it.each([
        ['A,53.1,-6.9,Nominated', 'kind "Nominated"'],
        ['A,53.1,-6.9', 'kind ""'],
        ['A,,-6.9,Gym', 'lat ""'],
        ['A,91.5,-6.9,Gym', 'lat "91.5"'],
        ['A,53.1,6.9 W,Gym', 'lon "6.9 W"'],
        ['A,53.1,0x10,Gym', 'lon "0x10"'],
        ['A,0,0,Gym', 'no decimals'],
        ['A,53,1,-6,9,Gym', '6 fields for 4 columns'],
        [',53.1,-6.9,Gym', 'name ""'],
        ['A\0,53.1,-6.9,Gym', 'control character'],
        [`${'A'.repeat(121)},53.1,-6.9,Gym`, '120 characters'],
    ])('skips %j with its line and reason', (row, reason) => {
        expect(parsePlaceList(`${HEADER}\n\n${row}\n${MURAL_ROW}`)).toEqual({
            places: [MURAL],
            skippedRows: [
                { location: 'line 3', reason: expect.stringContaining(reason) },
            ],
        })
    })

    it.each([
        ['no kind', 'name,lat,lng\nA,1.5,2.5', '--kind'],
        ['an unknown header', 'name,x,y\nA,1.5,2.5', 'no CSV header'],
        ['two name columns', `${HEADER},title\n${MURAL_ROW},B`, '"title"'],
        [
            'an unclosed quote',
            `${HEADER}\n"A,1.5,2.5\n${MURAL_ROW}`,
            'not valid CSV',
        ],
        ['only a header', HEADER, 'no places'],
        ['no content', '\n', 'empty'],
    ])('refuses a file with %s', (_name, text, message) => {
        expect(() => parsePlaceList(text)).toThrow(message)
    })
})

describe('JSON', () => {
    it('reads GeoJSON points and skips other geometries', () => {
        const features = [
            createFeature({ name: MURAL.name, type: 'art', pogo_type: 'gym' }),
            createFeature({ name: 'Park' }, { type: 'Polygon' }),
        ]
        expect(parsePlaceList(JSON.stringify({ features }))).toEqual({
            places: [MURAL],
            skippedRows: [
                {
                    location: 'feature 2',
                    reason: 'the geometry is not a Point',
                },
            ],
        })
    })

    it.each([
        ['gyms', 'gym'],
        ['gym', 'gym'],
        ['pokestops', 'stop'],
        ['pokestop', 'stop'],
        ['notpogo', 'portal'],
    ])('reads the pogo-s2 collection %s as %s', (key, kind) => {
        const document = {
            [key]: { a1: { name: MURAL.name, lat: 53.161, lng: -6.898 } },
            ignoredCellsExtraGyms: { cell: true },
        }
        expect(parsePlaceList(JSON.stringify(document))).toEqual({
            places: [{ ...MURAL, kind }],
            skippedRows: [],
        })
    })

    it('skips a null coordinate instead of reading it as 0', () => {
        const gyms = { a1: { name: 'A', lat: null, lng: 2.5 } }
        expect(parsePlaceList(JSON.stringify({ gyms })).skippedRows).toEqual([
            { location: 'gyms/a1', reason: expect.stringContaining('lat') },
        ])
    })

    it.each([
        ['{"gyms": {', 'not valid JSON'],
        ['[{"name": "A"}]', 'neither'],
    ])('refuses %s', (text, message) => {
        expect(() => parsePlaceList(text)).toThrow(message)
    })
})

describe('files', async () => {
    const directory = await mkdtemp(join(tmpdir(), 'place-list-'))
    const path = join(directory, 'places.csv')
    afterAll(() => rm(directory, { recursive: true }))

    it('ignores a byte order mark', async () => {
        await writeFile(path, `\uFEFF"name",lat,lng,type\n${MURAL_ROW}`)
        expect((await readPlaceList(path)).places).toEqual([MURAL])
    })

    it('refuses an encoding other than UTF-8', async () => {
        await writeFile(path, MURAL_ROW, 'latin1')
        await expect(readPlaceList(path)).rejects.toThrow('not UTF-8')
    })

    it('refuses a file over the size limit', async () => {
        await writeFile(path, '')
        await truncate(path, MAX_FILE_BYTES + 1)
        await expect(readPlaceList(path)).rejects.toThrow('the maximum is')
    })
})
