import {
    MAX_MARKER_COUNT,
    buildClusterIndexes,
    getVisibleMarkers,
} from '../../src/domain/clustering'
import {
    ORIGIN,
    moveFromOrigin,
    placeFactory,
    spawnFactory,
    toLiveReport,
} from '../../test-data/factories'
import { buildMapItems } from '../../src/domain/map-items'
import { createRegion } from '../../dev/stand-ins/plain-map'
import fc from 'fast-check'
import { findFittingLabels } from '../../src/domain/label-layout'

const buildIndexes = (spawnPoints, placePoints = []) =>
    buildClusterIndexes(
        buildMapItems({
            reports: spawnPoints.map(point =>
                toLiveReport(spawnFactory.build(point)),
            ),
            places: placePoints.map(point => placeFactory.build(point)),
        }),
    )

const getMarkersAtZoom = (indexes, zoom) =>
    getVisibleMarkers(indexes, createRegion({ center: ORIGIN, zoom }))

describe('getVisibleMarkers', () => {
    it('stays within the marker limit for 3,000 objects at any zoom', () => {
        const offset = fc.noBias(fc.integer({ min: -2000, max: 2000 }))
        const points = fc
            .sample(fc.tuple(offset, offset), { seed: 1, numRuns: 3000 })
            .map(([northM, eastM]) => moveFromOrigin(northM, eastM))
        const indexes = buildIndexes(points.slice(0, 1800), points.slice(1800))

        fc.assert(
            fc.property(fc.double({ min: 8, max: 21, noNaN: true }), zoom => {
                const { items, clusters } = getMarkersAtZoom(indexes, zoom)
                return items.length + clusters.length <= MAX_MARKER_COUNT
            }),
            { seed: 1 },
        )
    })

    it('omits idle places while spawns crowd the view', () => {
        const grid = Array.from({ length: 144 }, (_, index) =>
            moveFromOrigin(
                ((index % 18) - 9) * 60,
                (Math.floor(index / 18) - 4) * 60,
            ),
        )

        const { items } = getMarkersAtZoom(buildIndexes(grid, [ORIGIN]), 16)

        expect(items.filter(item => item.place)).toEqual([])
    })

    it('does not cluster a spawn with the stop beside it', () => {
        expect(
            getMarkersAtZoom(buildIndexes([ORIGIN], [moveFromOrigin(5)]), 16)
                .items,
        ).toHaveLength(2)
    })

    it('expands a cluster of nearby spawns to a zoom that separates them', () => {
        const indexes = buildIndexes([ORIGIN, moveFromOrigin(20)])

        const { zoom } = getMarkersAtZoom(indexes, 15).clusters[0].expand()

        expect(getMarkersAtZoom(indexes, zoom).items).toHaveLength(2)
    })

    it('expands a cluster of spawns at one point to a list', () => {
        expect(
            getMarkersAtZoom(
                buildIndexes([ORIGIN, ORIGIN]),
                21,
            ).clusters[0].expand().items,
        ).toHaveLength(2)
    })
})

describe('findFittingLabels', () => {
    const findIds = markers => [
        ...findFittingLabels(markers, { center: ORIGIN, zoom: 16 }),
    ]

    it('gives overlapping room to the earlier label', () => {
        expect(
            findIds([
                { id: 'first', ...ORIGIN, labelWidth: 100 },
                { id: 'second', ...moveFromOrigin(0, 70), labelWidth: 100 },
            ]),
        ).toEqual(['first'])
    })

    it('omits a label that would cover a marker', () => {
        expect(
            findIds([
                { id: 'upper', ...ORIGIN, labelWidth: 60 },
                { id: 'lower', ...moveFromOrigin(-60), labelWidth: 60 },
            ]),
        ).toEqual(['lower'])
    })
})
