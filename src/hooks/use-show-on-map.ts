import type { Coordinate } from '../types/models'
import { mapFocusRequested } from '../store/slices/session-slice'
import { useAppDispatch } from './use-app-store'
import { useNavigation } from '@react-navigation/native'

/** Returns a function that opens the Map, centered on a point. */
export const useShowOnMap = (): ((coordinate: Coordinate) => void) => {
    const navigation = useNavigation()
    const dispatch = useAppDispatch()
    return coordinate => {
        dispatch(mapFocusRequested(coordinate))
        navigation.navigate('Tabs', { screen: 'Map' }, { pop: true })
    }
}
