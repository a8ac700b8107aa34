import Icon from '../../atoms/Icon'
import type { IconName } from '../../../theme/icons'
import ListRow from '../../molecules/ListRow'
import React from 'react'
import { useAppTheme } from '../../../theme/themes'

interface LinkRowProps {
    icon: IconName
    title: string
    subtitle: string
    onPress: () => void
}

const LinkRow: React.FC<LinkRowProps> = ({
    icon,
    title,
    subtitle,
    onPress,
}) => {
    const { palette } = useAppTheme()
    return (
        <ListRow
            title={title}
            subtitle={subtitle}
            accessibilityLabel={`${title}, ${subtitle}`}
            leading={<Icon name={icon} size={24} color={palette.info} />}
            trailing={<Icon name="chevron-right" color={palette.textMuted} />}
            onPress={onPress}
        />
    )
}

export default LinkRow
