import AppText from '../atoms/AppText'
import React from 'react'
import Stack from '../atoms/Stack'
import { StyleSheet } from 'react-native'

interface FactListProps {
    /** Values by label. An undefined value is left out. */
    facts: Record<string, string | undefined>
}

const FactList: React.FC<FactListProps> = ({ facts }) =>
    Object.entries(facts)
        .filter(([, value]) => value !== undefined)
        .map(([label, value]) => (
            <Stack key={label} isRow gap={16} accessible style={styles.row}>
                <AppText color="textMuted">{label}</AppText>
                <AppText style={styles.value}>{value}</AppText>
            </Stack>
        ))

const styles = StyleSheet.create({
    row: { alignItems: 'flex-start' },
    value: { flex: 1, textAlign: 'right', fontWeight: '500' },
})

export default FactList
