import {
    ROUTE_ORDER_LABELS,
    describeInTimeCount,
    formatRouteTotals,
} from '../../../utils/describe-route'
import React, { useRef } from 'react'
import type { ResolvedStop, RoutePlan, RouteStop } from '../../../types/routes'
import { ScrollView, StyleSheet } from 'react-native'
import {
    routeOrderChosen,
    selectDraftOrder,
} from '../../../store/slices/routes-slice'
import { useAppDispatch, useAppSelector } from '../../../hooks/use-app-store'
import AppText from '../../atoms/AppText'
import { MAX_ROUTE_STOPS } from '../../../domain/route-stops'
import PillButton from '../../atoms/PillButton'
import RouteActions from './RouteActions'
import RouteLegRow from './RouteLegRow'
import SegmentedControl from '../../molecules/SegmentedControl'
import Stack from '../../atoms/Stack'
import { listOptions } from '../../../utils/labels'
import { selectPosition } from '../../../store/slices/session-slice'
import { selectUnits } from '../../../store/slices/settings-slice'

const ORDER_OPTIONS = listOptions(ROUTE_ORDER_LABELS)

interface RouteDetailsProps {
    plan: RoutePlan<ResolvedStop>
    onRemove: (stop: RouteStop) => void
    onFill: () => void
}

const RouteDetails: React.FC<RouteDetailsProps> = ({
    plan,
    onRemove,
    onFill,
}) => {
    const dispatch = useAppDispatch()
    const order = useAppSelector(selectDraftOrder)
    const units = useAppSelector(selectUnits)
    const position = useAppSelector(selectPosition)
    const { legs, distanceM, durationMs, inTimeCount } = plan
    const listRef = useRef<ScrollView>(null)
    const scrollToTop = (): void =>
        listRef.current?.scrollTo({ y: 0, animated: false })
    return (
        <>
            <Stack gap={0}>
                <Stack isRow isWrapping gap={0} style={styles.summary}>
                    <AppText variant="sheetTitle" role="heading">
                        {formatRouteTotals(distanceM, durationMs, units)}
                    </AppText>
                    <AppText
                        variant="label"
                        color={
                            inTimeCount === legs.length ? 'success' : 'error'
                        }
                        aria-live="polite">
                        {describeInTimeCount(plan)}
                    </AppText>
                </Stack>
                <AppText variant="secondary" color="textMuted">
                    Legs are straight lines, from{' '}
                    {position ? 'your location' : 'your first point'}.
                </AppText>
            </Stack>
            <SegmentedControl
                label="Order of stops"
                options={ORDER_OPTIONS}
                value={order}
                onChange={value => {
                    dispatch(routeOrderChosen(value))
                    scrollToTop()
                }}
            />
            <ScrollView ref={listRef} style={styles.list}>
                {legs.map((leg, index) => (
                    <RouteLegRow
                        key={leg.waypoint.stop.id}
                        leg={leg}
                        stopNumber={index + 1}
                        onRemove={() => onRemove(leg.waypoint.stop)}
                    />
                ))}
                {legs.length < MAX_ROUTE_STOPS && (
                    <PillButton
                        label="Fill with nearest"
                        icon="auto-fix"
                        variant="text"
                        onPress={() => {
                            onFill()
                            scrollToTop()
                        }}
                        style={styles.fillButton}
                    />
                )}
            </ScrollView>
            <RouteActions plan={plan} />
        </>
    )
}

const styles = StyleSheet.create({
    summary: { justifyContent: 'space-between', columnGap: 8 },
    /** Aligns the icons of the remove buttons with the panel's padding. */
    list: { flex: 1, marginRight: -12 },
    fillButton: { alignSelf: 'center' },
})

export default RouteDetails
