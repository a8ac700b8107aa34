import type {
    FilterSpecification,
    LayerSpecification,
    StyleSpecification,
} from 'maplibre-gl'
import type { MapStyle } from '../../../src/types/map'
import basemapText from 'virtual:basemap'

const PALETTES = {
    dark: {
        ground: '#24262A',
        park: '#22382A',
        water: '#1B3346',
        building: '#2D2F35',
        path: '#3B5443',
        street: '#3A3D45',
        main: '#50545E',
    },
    light: {
        ground: '#F1F0EB',
        park: '#CDE7C8',
        water: '#B5D9F2',
        building: '#E3E1DA',
        path: '#F4FAF1',
        street: '#FFFFFF',
        main: '#FFE6A3',
    },
    /** The preview has no imagery, so these colors stand in for both satellite styles. */
    aerial: {
        ground: '#55564E',
        park: '#33502F',
        water: '#1F3B4D',
        building: '#7C776C',
        path: '#66704F',
        street: '#3E403F',
        main: '#343637',
    },
}

const basemapUrl = URL.createObjectURL(
    new Blob([basemapText], { type: 'application/json' }),
)

const createFilter = (
    layer: string,
    classes?: string[],
): FilterSpecification => [
    'all',
    ['==', ['get', 'layer'], layer],
    classes ? ['in', ['get', 'class'], ['literal', classes]] : true,
]

const createFillLayer = (
    layer: string,
    color: string,
    classes?: string[],
): LayerSpecification => ({
    id: layer,
    type: 'fill',
    source: 'basemap',
    filter: createFilter(layer, classes),
    paint: { 'fill-color': color, 'fill-antialias': false },
})

const createRoadLayer = (
    classes: string[],
    color: string,
    width: number,
): LayerSpecification => ({
    id: classes[0],
    type: 'line',
    source: 'basemap',
    filter: createFilter('road', classes),
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: {
        'line-color': color,
        'line-width': [
            'interpolate',
            ['exponential', 2],
            ['zoom'],
            12,
            width / 4,
            15,
            width,
            19,
            width * 10,
        ],
    },
})

export const createBasemapStyle = (
    mapStyle: MapStyle,
    isDark: boolean,
): StyleSpecification => {
    const palette =
        mapStyle === 'standard'
            ? PALETTES[isDark ? 'dark' : 'light']
            : PALETTES.aerial
    return {
        version: 8,
        sources: { basemap: { type: 'geojson', data: basemapUrl } },
        layers: [
            {
                id: 'ground',
                type: 'background',
                paint: { 'background-color': palette.ground },
            },
            createFillLayer('landuse', palette.park, [
                'park',
                'grass',
                'wood',
                'pitch',
            ]),
            createFillLayer('water', palette.water),
            createFillLayer('building', palette.building),
            createRoadLayer(['path', 'track', 'pedestrian'], palette.path, 1),
            createRoadLayer(
                ['street', 'street_limited', 'link', 'tertiary'],
                palette.street,
                4,
            ),
            createRoadLayer(['primary', 'secondary'], palette.main, 6),
        ],
    }
}
