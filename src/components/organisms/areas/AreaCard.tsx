import Card from '../../atoms/Card'
import ListRow from '../../molecules/ListRow'
import React from 'react'
import Tag from '../../atoms/Tag'
import { createThemedStyles } from '../../../theme/themes'

interface AreaCardProps extends Pick<
    React.ComponentProps<typeof ListRow>,
    'title' | 'subtitle' | 'leading' | 'trailing' | 'action' | 'onPress'
> {
    isActive: boolean
}

const AreaCard: React.FC<AreaCardProps> = ({ isActive, ...rowProps }) => {
    const styles = useStyles()
    return (
        <Card isFlush style={[styles.card, isActive && styles.active]}>
            <ListRow
                {...rowProps}
                accessibilityLabel={`${rowProps.title}, ${rowProps.subtitle}${isActive ? ', active' : ''}`}
                tags={isActive && <Tag label="Active" />}
            />
        </Card>
    )
}

const useStyles = createThemedStyles(palette => ({
    card: { borderWidth: 2, borderColor: palette.surface },
    active: { borderColor: palette.accent },
}))

export default AreaCard
