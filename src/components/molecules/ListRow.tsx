import { StyleSheet, View } from 'react-native'
import AppText from '../atoms/AppText'
import React from 'react'
import Stack from '../atoms/Stack'
import Touchable from '../atoms/Touchable'

interface ListRowProps {
    title: string
    subtitle?: string
    leading?: React.ReactNode
    /** Shown after the title. */
    tags?: React.ReactNode
    trailing?: React.ReactNode
    /** A separate control after the pressable part of the row. */
    action?: React.ReactNode
    accessibilityLabel?: string
    onPress?: () => void
}

const ListRow: React.FC<ListRowProps> = ({
    title,
    subtitle,
    leading,
    tags,
    trailing,
    action,
    accessibilityLabel,
    onPress,
}) => {
    const content = (
        <>
            {leading}
            <Stack gap={0} isFlexible>
                <View style={styles.titleLine}>
                    <AppText
                        variant="rowTitle"
                        numberOfLines={2}
                        style={styles.title}>
                        {title}
                    </AppText>
                    {tags}
                </View>
                {subtitle ? (
                    <AppText
                        variant="secondary"
                        color="textMuted"
                        numberOfLines={2}>
                        {subtitle}
                    </AppText>
                ) : null}
            </Stack>
            {trailing}
        </>
    )
    return (
        <Stack isRow gap={0}>
            {onPress ? (
                <Touchable
                    aria-label={accessibilityLabel}
                    onPress={() => onPress()}
                    style={styles.row}>
                    {content}
                </Touchable>
            ) : (
                <View style={styles.row}>{content}</View>
            )}
            {action}
        </Stack>
    )
}

const styles = StyleSheet.create({
    row: {
        flex: 1,
        minHeight: 56,
        flexDirection: 'row',
        alignItems: 'center',
        columnGap: 12,
        paddingHorizontal: 12,
        paddingVertical: 10,
    },
    titleLine: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        columnGap: 5,
        rowGap: 2,
    },
    title: { flexShrink: 1 },
})

export default ListRow
