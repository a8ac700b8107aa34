import React from 'react'
import type { RootScreenProps } from '../../types/navigation'
import ScreenFrame from '../../components/molecules/ScreenFrame'

const SavedRoutesScreen: React.FC<RootScreenProps<'SavedRoutes'>> = ({
    navigation,
}) => <ScreenFrame title="Saved routes" onBack={navigation.goBack} />

export default SavedRoutesScreen
