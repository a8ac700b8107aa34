import {
    alertsRequested,
    alertsTurnedOff,
    selectIsPushRefused,
    selectPushToken,
} from '../../../store/slices/alerts-slice'
import { useAppDispatch, useAppSelector } from '../../../hooks/use-app-store'
import Card from '../../atoms/Card'
import PillButton from '../../atoms/PillButton'
import React from 'react'
import SwitchRow from '../../molecules/SwitchRow'
import { useDependencies } from '../../../context/runtime-context'
import { usePushPermissionTracking } from '../../../hooks/use-push-permission-tracking'
import { useToast } from '../../../context/toast-context'

const AlertsSwitchCard: React.FC = () => {
    const dispatch = useAppDispatch()
    const showToast = useToast()
    const { push, permissions } = useDependencies()
    const isOn = useAppSelector(state => selectPushToken(state) !== null)
    const isRefused = useAppSelector(selectIsPushRefused)
    usePushPermissionTracking()

    const turnOnAlerts = (): void => {
        push.register().then(
            pushToken => dispatch(alertsRequested(pushToken)),
            () =>
                showToast({
                    message: 'Couldn’t turn on alerts.',
                    action: { label: 'Retry', onPress: turnOnAlerts },
                }),
        )
    }

    return (
        <Card>
            <SwitchRow
                label="Alert me"
                description={
                    isRefused
                        ? 'Alerts are off because notifications aren’t allowed for Tallgrass. Allow them in your phone’s settings.'
                        : 'Get a notification when a player reports something you watch.'
                }
                value={isOn}
                isDisabled={isRefused}
                onChange={isChecked =>
                    isChecked ? turnOnAlerts() : dispatch(alertsTurnedOff())
                }
            />
            {isRefused && (
                <PillButton
                    label="Open system settings"
                    icon="cog-outline"
                    variant="outlined"
                    onPress={permissions.openSystemSettings}
                />
            )}
        </Card>
    )
}

export default AlertsSwitchCard
