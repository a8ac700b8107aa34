import ModeratorGuard from '../../components/organisms/moderation/ModeratorGuard'
import QueueBrowser from '../../components/organisms/moderation/QueueBrowser'
import React from 'react'

const ModerationQueueScreen: React.FC = () => (
    <ModeratorGuard title="Moderation queue">
        <QueueBrowser />
    </ModeratorGuard>
)

export default ModerationQueueScreen
