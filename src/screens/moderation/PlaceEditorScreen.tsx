import ModeratorGuard from '../../components/organisms/moderation/ModeratorGuard'
import PlaceBrowser from '../../components/organisms/places/PlaceBrowser'
import React from 'react'

const PlaceEditorScreen: React.FC = () => (
    <ModeratorGuard title="Place editor">
        <PlaceBrowser />
    </ModeratorGuard>
)

export default PlaceEditorScreen
