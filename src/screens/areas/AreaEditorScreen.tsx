import React from 'react'
import type { RootScreenProps } from '../../types/navigation'
import ScreenFrame from '../../components/molecules/ScreenFrame'

const AreaEditorScreen: React.FC<RootScreenProps<'AreaEditor'>> = ({
    navigation,
}) => <ScreenFrame title="New area" onBack={navigation.goBack} />

export default AreaEditorScreen
