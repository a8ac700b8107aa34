import PillButton from '../../atoms/PillButton'
import QueryPlaceholder from '../QueryPlaceholder'
import React from 'react'
import ScreenFrame from '../../molecules/ScreenFrame'
import StateMessage from '../../molecules/StateMessage'
import { useNavigation } from '@react-navigation/native'
import { useProfile } from '../../../hooks/use-profile'

interface ModeratorGuardProps extends React.PropsWithChildren {
    /** The screen's title while children are not mounted. */
    title: string
}

/** Mounts children only on a moderator's device. */
const ModeratorGuard: React.FC<ModeratorGuardProps> = ({ title, children }) => {
    const navigation = useNavigation()
    const profile = useProfile()
    if (profile.data?.role === 'moderator') return children
    return (
        <ScreenFrame title={title} onBack={navigation.goBack}>
            {profile.data ? (
                <StateMessage
                    icon="shield-lock-outline"
                    title="For moderators only"
                    message="This device isn’t a moderator.">
                    <PillButton
                        label="Go back"
                        variant="outlined"
                        onPress={navigation.goBack}
                    />
                </StateMessage>
            ) : (
                <QueryPlaceholder subject="your role" query={profile} />
            )}
        </ScreenFrame>
    )
}

export default ModeratorGuard
