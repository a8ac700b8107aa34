import React from 'react'
import type { RootScreenProps } from '../../types/navigation'
import ScreenFrame from '../../components/molecules/ScreenFrame'

const PlaceFormScreen: React.FC<RootScreenProps<'PlaceForm'>> = ({
    navigation,
}) => <ScreenFrame title="Place" onBack={navigation.goBack} />

export default PlaceFormScreen
