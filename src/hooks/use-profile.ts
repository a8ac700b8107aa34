import { type UseQueryResult, useQuery } from '@tanstack/react-query'
import type { Profile } from '../types/models'
import { QUERY_KEYS } from './query-keys'
import { getProfile } from '../services/network/device'
import { selectIsOnline } from '../store/slices/session-slice'
import { useAppSelector } from './use-app-store'
import { useRuntime } from '../context/runtime-context'

export const useProfile = (): UseQueryResult<Profile> => {
    const { api } = useRuntime()
    const isOnline = useAppSelector(selectIsOnline)
    return useQuery({
        queryKey: QUERY_KEYS.profile,
        queryFn: () => getProfile(api),
        enabled: isOnline,
    })
}
