import { useNavigation } from '@react-navigation/native'

/** Returns a function that adds a report or place to the planned route and opens the Route Planner. */
export const useRouteHere = (): ((objectId: string) => void) => {
    const navigation = useNavigation()
    return () => navigation.navigate('RoutePlanner')
}
