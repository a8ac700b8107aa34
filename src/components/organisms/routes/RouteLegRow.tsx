import type { ResolvedStop, RouteLeg } from '../../../types/routes'
import AppText from '../../atoms/AppText'
import NumberBadge from '../../atoms/NumberBadge'
import React from 'react'
import RoundButton from '../../atoms/RoundButton'
import Stack from '../../atoms/Stack'
import { StyleSheet } from 'react-native'
import { describeLeg } from '../../../utils/describe-route'
import { selectEvaluatedAt } from '../../../store/selectors/feed-selectors'
import { selectUnits } from '../../../store/slices/settings-slice'
import { useAppSelector } from '../../../hooks/use-app-store'
import { useAppTheme } from '../../../theme/themes'

interface RouteLegRowProps {
    leg: RouteLeg<ResolvedStop>
    stopNumber: number
    onRemove: () => void
}

const RouteLegRow: React.FC<RouteLegRowProps> = ({
    leg,
    stopNumber,
    onRemove,
}) => {
    const { palette } = useAppTheme()
    const { title, subtitle, arrival, margin } = describeLeg(
        leg,
        useAppSelector(selectEvaluatedAt),
        useAppSelector(selectUnits),
    )
    return (
        <Stack isRow gap={0} style={styles.row}>
            <Stack
                isRow
                isFlexible
                gap={10}
                accessible
                role="group"
                aria-label={[
                    `${stopNumber}. ${title}`,
                    subtitle,
                    `arrive ${arrival}`,
                    margin,
                ]
                    .filter(Boolean)
                    .join(', ')}>
                <NumberBadge
                    value={stopNumber}
                    color={leg.isInTime ? 'accent' : 'error'}
                />
                <Stack isFlexible gap={0}>
                    <AppText variant="rowTitle" numberOfLines={1}>
                        {title}
                    </AppText>
                    <AppText
                        variant="secondary"
                        color="textMuted"
                        numberOfLines={1}>
                        {subtitle}
                    </AppText>
                </Stack>
                <Stack gap={0} style={styles.times}>
                    <AppText variant="rowTitle">{arrival}</AppText>
                    {margin !== '' && (
                        <AppText
                            variant="secondary"
                            color={leg.isInTime ? 'textMuted' : 'error'}>
                            {margin}
                        </AppText>
                    )}
                </Stack>
            </Stack>
            <RoundButton
                icon="close"
                label={`Remove stop ${stopNumber}, ${title}`}
                color={palette.textMuted}
                onPress={onRemove}
            />
        </Stack>
    )
}

const styles = StyleSheet.create({
    row: { minHeight: 50 },
    times: { alignItems: 'flex-end' },
})

export default RouteLegRow
