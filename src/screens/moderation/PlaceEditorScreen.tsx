import React from 'react'
import type { RootScreenProps } from '../../types/navigation'
import ScreenFrame from '../../components/molecules/ScreenFrame'

const PlaceEditorScreen: React.FC<RootScreenProps<'PlaceEditor'>> = ({
    navigation,
}) => <ScreenFrame title="Place editor" onBack={navigation.goBack} />

export default PlaceEditorScreen
