import type { Connectivity } from '../types/dependencies'
import NetInfo from '@react-native-community/netinfo'

export const createConnectivity = (): Connectivity => {
    // By default NetInfo polls a Google host on iOS to test reachability.
    NetInfo.configure({ reachabilityShouldRun: () => false })
    return {
        subscribe: listener =>
            NetInfo.addEventListener(state =>
                listener(state.isConnected !== false),
            ),
    }
}
