import React, { useState } from 'react'
import { feedCleared, feedEvaluated } from '../../../store/slices/feed-slice'
import DialogModal from '../../molecules/DialogModal'
import LinkRow from './LinkRow'
import { QUERY_KEYS } from '../../../hooks/query-keys'
import { formatCount } from '../../../utils/format'
import { useAppSelector } from '../../../hooks/use-app-store'
import { useRuntime } from '../../../context/runtime-context'
import { useToast } from '../../../context/toast-context'

const ClearCacheRow: React.FC = () => {
    const { store, queryClient, getServerTime } = useRuntime()
    const showToast = useToast()
    const [isConfirming, setIsConfirming] = useState(false)
    const objectCount = useAppSelector(
        ({ feed }) => feed.places.length + feed.reports.length,
    )

    const clearCache = (): void => {
        store.dispatch(feedCleared())
        store.dispatch(feedEvaluated(getServerTime()))
        queryClient.resetQueries({ queryKey: QUERY_KEYS.places })
        setIsConfirming(false)
        showToast({ message: 'Cache cleared.' })
    }

    return (
        <>
            <LinkRow
                icon="broom"
                title="Clear local cache"
                subtitle={
                    objectCount === 0
                        ? 'Nothing cached'
                        : `${formatCount(objectCount, 'map item')} kept for offline use`
                }
                onPress={() => setIsConfirming(true)}
            />
            {isConfirming && (
                <DialogModal
                    title="Clear local cache?"
                    message="The map stays empty until your next scan. Your areas, routes, filters and reports stay."
                    confirmLabel="Clear"
                    onConfirm={clearCache}
                    onCancel={() => setIsConfirming(false)}
                />
            )}
        </>
    )
}

export default ClearCacheRow
