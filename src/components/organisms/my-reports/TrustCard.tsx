import { LOW_TRUST_THRESHOLD, isLowTrustScore } from '../../../domain/trust'
import React, { useState } from 'react'
import AppText from '../../atoms/AppText'
import Card from '../../atoms/Card'
import Icon from '../../atoms/Icon'
import Stack from '../../atoms/Stack'
import { TOUCH_TARGET } from '../../../theme/metrics'
import Touchable from '../../atoms/Touchable'
import { View } from 'react-native'
import { createThemedStyles } from '../../../theme/themes'

const RULES = [
    'Everyone starts at 50. Other players see your trust on your reports.',
    'It rises by 1 for each report that ends without being flagged.',
    'It falls by 10 for each report that is hidden, by three players’ flags or by a moderator.',
    `Below ${LOW_TRUST_THRESHOLD}, your reports show in grey.`,
]

interface TrustCardProps {
    trust: number
}

const TrustCard: React.FC<TrustCardProps> = ({ trust }) => {
    const styles = useStyles()
    const [isExpanded, setIsExpanded] = useState(false)
    return (
        <Card style={styles.card}>
            <Stack
                isRow
                accessible
                role="group"
                aria-label={`Your trust: ${trust} of 100`}>
                <Stack isFlexible>
                    <AppText variant="rowTitle">Your trust</AppText>
                </Stack>
                <AppText variant="value" color="accent">
                    {trust}
                </AppText>
                <AppText color="textMuted">of 100</AppText>
            </Stack>
            <View style={styles.track}>
                <View style={[styles.fill, { width: `${trust}%` }]} />
            </View>
            {isLowTrustScore(trust) && (
                <AppText variant="secondary" color="error">
                    Your reports show in grey until your trust is back at{' '}
                    {LOW_TRUST_THRESHOLD}.
                </AppText>
            )}
            <View>
                <Touchable
                    aria-label="How trust works"
                    aria-expanded={isExpanded}
                    onPress={() => setIsExpanded(!isExpanded)}
                    style={styles.toggle}>
                    <AppText variant="label">How trust works</AppText>
                    <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />
                </Touchable>
                {isExpanded &&
                    RULES.map(rule => (
                        <AppText
                            key={rule}
                            variant="secondary"
                            color="textMuted"
                            style={styles.rule}>
                            {rule}
                        </AppText>
                    ))}
            </View>
        </Card>
    )
}

const useStyles = createThemedStyles(palette => ({
    card: { paddingBottom: 2 },
    track: {
        height: 8,
        borderRadius: 4,
        overflow: 'hidden',
        backgroundColor: palette.outline,
    },
    fill: { height: '100%', backgroundColor: palette.accent },
    toggle: {
        minHeight: TOUCH_TARGET,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
    },
    rule: { paddingBottom: 10 },
}))

export default TrustCard
