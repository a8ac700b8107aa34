import { type MemoryRequest, defineRoute } from './route'
import {
    SCAN_COOLDOWN_MS,
    WEATHER_CELL_RADIUS_M,
} from '../../server/src/rules/limits.ts'
import {
    SCAN_LIST_NAMES,
    createCooldownError,
} from '../../server/src/rules/scans.ts'
import {
    calculateBoundingCircle,
    isInsideShape,
} from '../../src/domain/geometry'
import type { Shape } from '../../src/types/geometry'
import { formatTime } from '../../server/src/rules/time.ts'
import { getPlaceEnd } from '../../server/src/rules/places.ts'
import { validatePolygon } from '../../server/src/rules/geometry.ts'

const scanShape = (
    {
        store,
        device,
        now,
    }: Pick<MemoryRequest<unknown>, 'store' | 'device' | 'now'>,
    shape: Shape,
): object => {
    if (device.nextScanAt > now)
        throw createCooldownError(device.nextScanAt, now)
    device.nextScanAt = now + SCAN_COOLDOWN_MS
    const circle = calculateBoundingCircle(shape)
    const weatherShape = {
        ...circle,
        radiusM: circle.radiusM + WEATHER_CELL_RADIUS_M,
    }
    const objects = store
        .listVisibleObjects(device)
        .filter(object =>
            isInsideShape(
                object,
                object.type === 'weather' ? weatherShape : shape,
            ),
        )
    return {
        ...Object.fromEntries(
            Object.entries(SCAN_LIST_NAMES).map(([type, name]) => [
                name,
                objects.filter(object => object.type === type),
            ]),
        ),
        places: store.places.filter(
            place => getPlaceEnd(place) > now && isInsideShape(place, shape),
        ),
        nextScanAt: formatTime(device.nextScanAt),
        isTruncated: false,
    }
}

export const scanRoutes = [
    defineRoute('get', '/live', request =>
        scanShape(request, {
            shape: 'circle',
            center: request.query,
            radiusM: request.query.radius,
        }),
    ),
    defineRoute('post', '/live/scan', request => {
        validatePolygon(request.body.polygon, 'body/polygon')
        return scanShape(request, {
            shape: 'polygon',
            points: request.body.polygon,
        })
    }),
    defineRoute('get', '/weather', ({ store, device, query }) => ({
        weather: store
            .listVisibleObjects(device)
            .filter(
                ({ s2L10 }) => s2L10 && query.s2L10.split(',').includes(s2L10),
            ),
    })),
]
