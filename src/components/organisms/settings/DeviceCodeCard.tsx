import AppText from '../../atoms/AppText'
import Card from '../../atoms/Card'
import QueryPlaceholder from '../QueryPlaceholder'
import React from 'react'
import RoundButton from '../../atoms/RoundButton'
import { Share } from 'react-native'
import Stack from '../../atoms/Stack'
import TitledGroup from '../../molecules/TitledGroup'
import { useProfile } from '../../../hooks/use-profile'
import { useToast } from '../../../context/toast-context'

const DeviceCodeCard: React.FC = () => {
    const query = useProfile()
    const showToast = useToast()
    const profile = query.data

    const shareCode = (code: string): void => {
        Share.share({ message: code }).catch(() =>
            showToast({
                message:
                    'Couldn’t open sharing. Press and hold the code to copy it.',
            }),
        )
    }

    return (
        <TitledGroup
            title="Device code"
            note={profile?.role === 'moderator' ? 'Moderator' : undefined}>
            <Card>
                {profile ? (
                    <Stack isRow>
                        <Stack gap={2} isFlexible>
                            <AppText variant="label" selectable>
                                {profile.id}
                            </AppText>
                            <AppText variant="secondary" color="textMuted">
                                Whoever runs your server needs this code to make
                                you a moderator. It’s safe to share.
                            </AppText>
                        </Stack>
                        <RoundButton
                            icon="share-variant-outline"
                            label="Share device code"
                            onPress={() => shareCode(profile.id)}
                        />
                    </Stack>
                ) : (
                    <QueryPlaceholder
                        subject="your device code"
                        query={query}
                    />
                )}
            </Card>
        </TitledGroup>
    )
}

export default DeviceCodeCard
