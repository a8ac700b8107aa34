import AlertsSwitchCard from '../../components/organisms/settings/AlertsSwitchCard'
import AppText from '../../components/atoms/AppText'
import { COLLECTION_INTERVAL_S } from '../../hooks/use-alert-collection'
import Card from '../../components/atoms/Card'
import LinkRow from '../../components/organisms/settings/LinkRow'
import React from 'react'
import type { RootScreenProps } from '../../types/navigation'
import ScreenFrame from '../../components/molecules/ScreenFrame'
import Stack from '../../components/atoms/Stack'
import SubscriptionNotice from '../../components/organisms/settings/SubscriptionNotice'
import WatchList from '../../components/organisms/settings/WatchList'
import { selectActiveArea } from '../../store/slices/areas-slice'
import { useAppSelector } from '../../hooks/use-app-store'

const AlertsScreen: React.FC<RootScreenProps<'Alerts'>> = ({ navigation }) => {
    const activeArea = useAppSelector(selectActiveArea)
    return (
        <ScreenFrame
            title="Alerts"
            onBack={navigation.goBack}
            footer={<SubscriptionNotice />}>
            <Stack>
                <AlertsSwitchCard />
                <Card isFlush>
                    <LinkRow
                        icon={
                            activeArea
                                ? 'vector-polygon'
                                : 'map-marker-alert-outline'
                        }
                        title={activeArea?.name ?? 'Choose an area'}
                        subtitle={
                            activeArea
                                ? 'Alerts follow your active area'
                                : 'Alerts need an active scan area'
                        }
                        onPress={() =>
                            navigation.popTo('Tabs', { screen: 'Areas' })
                        }
                    />
                </Card>
                <AppText variant="secondary" color="textMuted">
                    While it’s open, Tallgrass checks every{' '}
                    {COLLECTION_INTERVAL_S} seconds. In the background your
                    phone decides when to check, 15 minutes apart at best, so
                    short spawns can be missed.
                </AppText>
            </Stack>
            <WatchList />
        </ScreenFrame>
    )
}

export default AlertsScreen
