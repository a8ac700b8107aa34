import React from 'react'
import type { RootScreenProps } from '../../types/navigation'
import ScreenFrame from '../../components/molecules/ScreenFrame'

const ModerationQueueScreen: React.FC<RootScreenProps<'ModerationQueue'>> = ({
    navigation,
}) => <ScreenFrame title="Moderation queue" onBack={navigation.goBack} />

export default ModerationQueueScreen
