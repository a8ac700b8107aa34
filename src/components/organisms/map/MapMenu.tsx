import Card from '../../atoms/Card'
import Icon from '../../atoms/Icon'
import type { IconName } from '../../../theme/icons'
import ListRow from '../../molecules/ListRow'
import React from 'react'
import TitledGroup from '../../molecules/TitledGroup'
import { useAppTheme } from '../../../theme/themes'
import { useNavigation } from '@react-navigation/native'
import { useProfile } from '../../../hooks/use-profile'

type MenuScreen =
    | 'MyReports'
    | 'RoutePlanner'
    | 'Settings'
    | 'ModerationQueue'
    | 'PlaceEditor'

interface MapMenuProps {
    onOpenLegend: () => void
    onNavigate: () => void
}

const MapMenu: React.FC<MapMenuProps> = ({ onOpenLegend, onNavigate }) => {
    const navigation = useNavigation()
    const { palette } = useAppTheme()
    const isModerator = useProfile().data?.role === 'moderator'

    const openScreen = (screen: MenuScreen): void => {
        onNavigate()
        navigation.navigate(screen)
    }

    const renderRow = (
        icon: IconName,
        title: string,
        subtitle: string,
        onPress: () => void,
    ): React.ReactElement => (
        <ListRow
            title={title}
            subtitle={subtitle}
            accessibilityLabel={title}
            leading={<Icon name={icon} size={24} color={palette.accent} />}
            trailing={<Icon name="chevron-right" color={palette.textMuted} />}
            onPress={onPress}
        />
    )

    return (
        <>
            <Card isFlush>
                {renderRow(
                    'clipboard-text-outline',
                    'My reports',
                    'Edit, delete and see your trust',
                    () => openScreen('MyReports'),
                )}
                {renderRow(
                    'map-marker-path',
                    'Route planner',
                    'Plan a walk around the timers',
                    () => openScreen('RoutePlanner'),
                )}
                {renderRow(
                    'map-legend',
                    'Legend',
                    'What the markers mean',
                    onOpenLegend,
                )}
                {renderRow(
                    'cog-outline',
                    'Settings',
                    'Alerts, appearance and your data',
                    () => openScreen('Settings'),
                )}
            </Card>
            {isModerator && (
                <TitledGroup title="Moderation">
                    <Card isFlush>
                        {renderRow(
                            'shield-check-outline',
                            'Moderation queue',
                            'Flagged reports and suggested places',
                            () => openScreen('ModerationQueue'),
                        )}
                        {renderRow(
                            'map-marker-plus-outline',
                            'Place editor',
                            'Add, correct or remove places',
                            () => openScreen('PlaceEditor'),
                        )}
                    </Card>
                </TitledGroup>
            )}
        </>
    )
}

export default MapMenu
