import { useNavigation } from '@react-navigation/native'
import { useRouteEditor } from './use-route-editor'

/** Returns a function that adds a report or place to the planned route and opens the Route Planner. */
export const useRouteHere = (): ((objectId: string) => void) => {
    const navigation = useNavigation()
    const { addObject } = useRouteEditor()
    return objectId => {
        addObject(objectId)
        navigation.navigate('RoutePlanner', undefined, { pop: true })
    }
}
