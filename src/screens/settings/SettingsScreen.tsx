import {
    selectIsPushRefused,
    selectPushToken,
    selectWatchRules,
} from '../../store/slices/alerts-slice'
import AboutCard from '../../components/organisms/settings/AboutCard'
import Card from '../../components/atoms/Card'
import ClearCacheRow from '../../components/organisms/settings/ClearCacheRow'
import DeleteDataButton from '../../components/organisms/settings/DeleteDataButton'
import DeviceCodeCard from '../../components/organisms/settings/DeviceCodeCard'
import DisplaySettings from '../../components/organisms/settings/DisplaySettings'
import LinkRow from '../../components/organisms/settings/LinkRow'
import React from 'react'
import type { RootScreenProps } from '../../types/navigation'
import type { RootState } from '../../store/store'
import ScreenFrame from '../../components/molecules/ScreenFrame'
import TitledGroup from '../../components/molecules/TitledGroup'
import { formatCount } from '../../utils/format'
import { selectActiveArea } from '../../store/slices/areas-slice'
import { useAppSelector } from '../../hooks/use-app-store'

const selectAlertsSummary = (state: RootState): string => {
    if (selectIsPushRefused(state)) return 'Off — notifications aren’t allowed'
    if (selectPushToken(state) === null) return 'Off'
    const area = selectActiveArea(state)
    const ruleCount = selectWatchRules(state).length
    if (!area) return 'Paused — no active area'
    return ruleCount === 0
        ? 'On — nothing watched yet'
        : `${formatCount(ruleCount, 'watch', 'watches')} in ${area.name}`
}

const SettingsScreen: React.FC<RootScreenProps<'Settings'>> = ({
    navigation,
}) => {
    const alertsSummary = useAppSelector(selectAlertsSummary)
    return (
        <ScreenFrame title="Settings" onBack={navigation.goBack}>
            <Card isFlush>
                <LinkRow
                    icon="bell-outline"
                    title="Alerts"
                    subtitle={alertsSummary}
                    onPress={() => navigation.navigate('Alerts')}
                />
            </Card>
            <DisplaySettings />
            <TitledGroup title="Your data">
                <Card isFlush>
                    <LinkRow
                        icon="shield-lock-outline"
                        title="Privacy"
                        subtitle="What Tallgrass stores"
                        onPress={() => navigation.navigate('Privacy')}
                    />
                    <ClearCacheRow />
                </Card>
                <DeleteDataButton />
            </TitledGroup>
            <DeviceCodeCard />
            <AboutCard />
        </ScreenFrame>
    )
}

export default SettingsScreen
