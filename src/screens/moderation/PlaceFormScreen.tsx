import ModeratorGuard from '../../components/organisms/moderation/ModeratorGuard'
import PlaceForm from '../../components/organisms/places/PlaceForm'
import React from 'react'
import type { RootScreenProps } from '../../types/navigation'

const PlaceFormScreen: React.FC<RootScreenProps<'PlaceForm'>> = ({ route }) => (
    <ModeratorGuard title="Place editor">
        <PlaceForm {...route.params} />
    </ModeratorGuard>
)

export default PlaceFormScreen
