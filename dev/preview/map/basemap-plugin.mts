import { readFileSync, readdirSync } from 'node:fs'
import type { Feature } from 'geojson'
import { PbfReader } from 'pbf'
import type { Plugin } from 'vite'
import { VectorTile } from '@mapbox/vector-tile'
import { createRequire } from 'node:module'
import path from 'node:path'

const MODULE_ID = 'virtual:basemap'
const LAYER_NAMES = ['landuse', 'water', 'building', 'road']

/** Nine zoom-15 tiles of San Francisco: © OpenStreetMap contributors, ODbL. */
const TILE_DIRECTORY = path.join(
    path.dirname(
        createRequire(import.meta.url).resolve(
            '@mapbox/mvt-fixtures/package.json',
        ),
    ),
    'real-world/sanfrancisco',
)

const readTile = (fileName: string): Feature[] => {
    const [z, x, y] = fileName.split(/[-.]/).map(Number)
    const { layers } = new VectorTile(
        new PbfReader(readFileSync(path.join(TILE_DIRECTORY, fileName))),
    )
    return LAYER_NAMES.flatMap(layer =>
        Array.from(
            { length: layers[layer]?.length ?? 0 },
            (_, index): Feature => {
                const { geometry, properties } = layers[layer]
                    .feature(index)
                    .toGeoJSON(x, y, z)
                return {
                    type: 'Feature',
                    geometry,
                    properties: { layer, class: properties?.class },
                }
            },
        ),
    )
}

const roundNumber = (_key: string, value: unknown): unknown =>
    typeof value === 'number' ? Number(value.toFixed(6)) : value

/** Provides the tiles as GeoJSON text, which MapLibre can draw below their zoom level too. */
export const basemapPlugin: Plugin = {
    name: 'basemap',
    resolveId: id => (id === MODULE_ID ? `\0${MODULE_ID}` : undefined),
    load: id => {
        if (id !== `\0${MODULE_ID}`) return undefined
        const collection = {
            type: 'FeatureCollection',
            features: readdirSync(TILE_DIRECTORY).flatMap(readTile),
        }
        return `export default ${JSON.stringify(JSON.stringify(collection, roundNumber))}`
    },
}
