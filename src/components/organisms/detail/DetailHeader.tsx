import { formatDistance, formatWalk, joinParts } from '../../../utils/format'
import AppText from '../../atoms/AppText'
import type { Appearance } from '../../../theme/appearance'
import type { Coordinate } from '../../../types/models'
import ObjectAvatar from '../../atoms/ObjectAvatar'
import React from 'react'
import Stack from '../../atoms/Stack'
import { calculateDistanceM } from '../../../domain/geometry'
import { selectOrigin } from '../../../store/selectors/scan-selectors'
import { selectUnits } from '../../../store/slices/settings-slice'
import { useAppSelector } from '../../../hooks/use-app-store'

interface DetailHeaderProps {
    appearance: Appearance
    title: string
    /** Precedes the distance and walking time. */
    description?: string
    coordinate: Coordinate
    trailing?: React.ReactNode
}

const DetailHeader: React.FC<DetailHeaderProps> = ({
    appearance,
    title,
    description,
    coordinate,
    trailing,
}) => {
    const origin = useAppSelector(selectOrigin)
    const units = useAppSelector(selectUnits)
    const distanceM = origin && calculateDistanceM(origin, coordinate)
    return (
        <Stack isRow gap={12}>
            <ObjectAvatar appearance={appearance} size={56} />
            <Stack gap={0} isFlexible>
                <AppText variant="sheetTitle" role="heading" numberOfLines={3}>
                    {title}
                </AppText>
                <AppText variant="secondary" color="textMuted">
                    {joinParts(
                        description,
                        distanceM !== undefined &&
                            joinParts(
                                formatDistance(distanceM, units),
                                formatWalk(distanceM),
                            ),
                    )}
                </AppText>
            </Stack>
            {trailing}
        </Stack>
    )
}

export default DetailHeader
