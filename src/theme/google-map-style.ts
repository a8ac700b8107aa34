import type { MapStyleElement } from 'react-native-maps'

const createColorRule = (
    featureType: string,
    elementType: string,
    color: string,
): MapStyleElement => ({ featureType, elementType, stylers: [{ color }] })

/** Hides the points of interest, which look like the app's own markers. Parks keep their shape. */
export const LIGHT_MAP_STYLE: MapStyleElement[] = ['poi', 'transit'].map(
    featureType => ({
        featureType,
        elementType: 'labels',
        stylers: [{ visibility: 'off' }],
    }),
)

export const DARK_MAP_STYLE: MapStyleElement[] = [
    createColorRule('all', 'geometry', '#24262A'),
    createColorRule('all', 'labels.text.fill', '#B0B3BA'),
    createColorRule('all', 'labels.text.stroke', '#1A1A1A'),
    createColorRule('administrative', 'geometry.stroke', '#50545E'),
    createColorRule('landscape.man_made', 'geometry.stroke', '#3A3D45'),
    createColorRule('poi.park', 'geometry', '#22382A'),
    createColorRule('road', 'geometry', '#3A3D45'),
    createColorRule('road.highway', 'geometry', '#50545E'),
    createColorRule('water', 'geometry', '#1B3346'),
    ...LIGHT_MAP_STYLE,
]
