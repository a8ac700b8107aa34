import AppText from '../atoms/AppText'
import Card from '../atoms/Card'
import React from 'react'
import { StyleSheet } from 'react-native'

const MAX_LARGE_VALUE_LENGTH = 5

interface StatTileProps {
    label: string
    /** Text, or an icon that label explains. */
    value: string | React.ReactElement
}

const StatTile: React.FC<StatTileProps> = ({ label, value }) => (
    <Card
        isFlush
        accessible
        role="group"
        aria-label={typeof value === 'string' ? `${label} ${value}` : label}
        style={styles.tile}>
        {typeof value === 'string' ? (
            <AppText
                variant={
                    value.length > MAX_LARGE_VALUE_LENGTH ? 'strong' : 'value'
                }>
                {value}
            </AppText>
        ) : (
            value
        )}
        <AppText variant="secondary" color="textMuted" isCentered>
            {label}
        </AppText>
    </Card>
)

const styles = StyleSheet.create({
    tile: {
        flex: 1,
        alignSelf: 'stretch',
        minHeight: 60,
        alignItems: 'center',
        justifyContent: 'center',
        paddingVertical: 6,
    },
})

export default StatTile
