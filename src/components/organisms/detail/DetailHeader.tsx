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
import { useIsNarrow } from '../../../theme/use-is-narrow'

const LONG_TITLE_LENGTH = 14

interface DetailHeaderProps {
    appearance: Appearance
    title: string
    description?: string
    /** Adds the distance and walking time. */
    coordinate?: Coordinate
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
    const isNarrow = useIsNarrow()
    const distanceM =
        origin && coordinate && calculateDistanceM(origin, coordinate)
    const lines = [
        description,
        distanceM !== undefined &&
            joinParts(formatDistance(distanceM, units), formatWalk(distanceM)),
    ]
    return (
        <Stack isRow gap={12}>
            <ObjectAvatar appearance={appearance} size={isNarrow ? 44 : 58} />
            <Stack gap={0} isFlexible>
                <AppText
                    variant={
                        isNarrow || title.length > LONG_TITLE_LENGTH
                            ? 'value'
                            : 'sheetTitle'
                    }
                    role="heading"
                    numberOfLines={3}>
                    {title}
                </AppText>
                {lines.filter(Boolean).map((line, index) => (
                    <AppText
                        key={index}
                        variant="secondary"
                        color="textMuted"
                        numberOfLines={2}>
                        {line}
                    </AppText>
                ))}
            </Stack>
            {trailing}
        </Stack>
    )
}

export default DetailHeader
